// Package contentversion is the optimistic concurrency control of staff edits. A record's version is a digest of its
// editable content, so it changes with that content, whichever code writes it.
package contentversion

import (
	"crypto/sha256"
	"encoding/hex"
	"encoding/json"
	"fmt"

	"jianlin/server/internal/platform/apierror"
)

// Absent is the version of a record that does not exist, and so the base version of a creation.
const Absent = "absent"

// deleted is the version of a record that once existed. No save is based on it.
const deleted = "deleted"

const digestByteCount = 8

// Compute returns the version of content, which must be encodable as JSON.
func Compute(content any) string {
	encoded, err := json.Marshal(content)
	if err != nil {
		panic(fmt.Errorf("encode content of type %T: %w", content, err))
	}
	digest := sha256.Sum256(encoded)
	return hex.EncodeToString(digest[:digestByteCount])
}

// CheckBase returns a 409 if the record has changed since baseVersion. A nil baseVersion matches any storedVersion.
func CheckBase(baseVersion *string, storedVersion string) error {
	if baseVersion == nil || *baseVersion == storedVersion {
		return nil
	}
	return apierror.Conflict("stale_version", fmt.Sprintf("the save is based on version %q, but the stored version is %q", *baseVersion, storedVersion))
}

// CheckSave is CheckBase, except that a stale save whose content is already stored is a retry of a save that succeeded.
// The caller holds the record's lock, and answers a retry with success without writing.
func CheckSave(baseVersion *string, storedVersion, submittedVersion string) (isRetry bool, err error) {
	err = CheckBase(baseVersion, storedVersion)
	if err != nil && submittedVersion == storedVersion {
		return true, nil
	}
	return false, err
}

// BuildSaveAction returns the audit action of a save over storedVersion, such as website.create or website.update.
func BuildSaveAction(targetType, storedVersion string) string {
	if storedVersion == Absent {
		return targetType + ".create"
	}
	return targetType + ".update"
}
