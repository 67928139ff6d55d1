package portal

import (
	"errors"
	"net/http"
	"os"
	"slices"

	"tercio/server/internal/apigen"
	"tercio/server/internal/usertext"
)

// The number of .band-N classes in pictures.css.
const bandColorCount = 8

func (p *portal) handlePhoto(r *request) error {
	file, err := p.backend.Media.OpenPhoto(r.Context(), r.session.User.ID, r.PathValue("key"))
	if err != nil {
		return err
	}
	return r.servePhotoFile(file)
}

func (p *portal) handleThumbnail(r *request) error {
	file, err := p.backend.Media.OpenThumbnail(r.Context(), r.session.User.ID, r.PathValue("key"))
	if err != nil {
		return err
	}
	return r.servePhotoFile(file)
}

// servePhotoFile closes file.
func (r *request) servePhotoFile(file *os.File) (err error) {
	defer func() { err = errors.Join(err, file.Close()) }()
	info, err := file.Stat()
	if err != nil {
		return err
	}
	// The browser keeps the bytes, but each use checks the session.
	r.response.Header().Set("Cache-Control", "private, no-cache")
	http.ServeContent(r.response, r.Request, info.Name(), info.ModTime(), file)
	return nil
}

// omitMissingPhotos clears the photo keys that the phone has not uploaded yet, so that those
// tastings show a drawing instead of a broken image. The result is for display only.
func (p *portal) omitMissingPhotos(r *request, tastings ...apigen.Tasting) ([]apigen.Tasting, error) {
	missingKeys, err := p.backend.Archive.ListMissingPhotos(r.Context(), r.session.User.ID)
	if err != nil {
		return nil, err
	}
	for index, tasting := range tastings {
		if tasting.PhotoRemoteKey != nil && slices.Contains(missingKeys, *tasting.PhotoRemoteKey) {
			tastings[index].PhotoRemoteKey = nil
		}
	}
	return tastings, nil
}

// getBandIndex gives a brand's drawn cigar the same band colour as in the app.
func getBandIndex(brand string) int {
	codePointSum := 0
	for _, character := range usertext.Fold(brand) {
		codePointSum += int(character)
	}
	return codePointSum % bandColorCount
}
