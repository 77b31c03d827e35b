package api

import "mime/multipart"

// FindFilePart returns the part named "file" of an upload, or io.EOF if there is none.
func FindFilePart(body *multipart.Reader) (*multipart.Part, error) {
	for {
		part, err := body.NextPart()
		if err != nil || part.FormName() == "file" {
			return part, err
		}
	}
}
