package content

import "github.com/google/uuid"

// DeriveID returns the UUID that the launch content item with key, such as "guide:customs", has in every database.
func DeriveID(key string) uuid.UUID {
	return uuid.NewSHA1(uuid.NameSpaceURL, []byte("jianlin:"+key))
}
