package httpapi

import (
	"context"
	"errors"
	"strings"

	"tercio/server/internal/apigen"
	"tercio/server/internal/archive"
)

func (a *api) GetArchive(
	ctx context.Context, request apigen.GetArchiveRequestObject,
) (apigen.GetArchiveResponseObject, error) {
	knownVersion := parseETag(getOrZero(request.Params.IfNoneMatch))
	page, err := a.backend.Archive.ListChanges(ctx, getUserID(ctx), getOrZero(request.Params.Since), knownVersion)
	if errors.Is(err, archive.ErrNotModified) {
		return apigen.GetArchive304Response{}, nil
	}
	if err != nil {
		return nil, err
	}
	// The ETag follows the cursor, so a client that stops before the last page gets neither a 304 nor a
	// successful PUT, either of which would make it skip the remaining pages.
	headers := apigen.GetArchive200ResponseHeaders{ETag: formatETag(page.Cursor)}
	return apigen.GetArchive200JSONResponse{Body: page, Headers: headers}, nil
}

func (a *api) PutArchive(
	ctx context.Context, request apigen.PutArchiveRequestObject,
) (apigen.PutArchiveResponseObject, error) {
	if request.Params.IfMatch == nil {
		return nil, errETagRequired
	}
	result, err := a.backend.Archive.ApplyChanges(ctx, getUserID(ctx), parseETag(*request.Params.IfMatch), *request.Body)
	if err != nil {
		return nil, err
	}
	headers := apigen.PutArchive200ResponseHeaders{ETag: formatETag(result.Cursor)}
	return apigen.PutArchive200JSONResponse{Body: result, Headers: headers}, nil
}

func (a *api) GetMissingPhotos(
	ctx context.Context, _ apigen.GetMissingPhotosRequestObject,
) (apigen.GetMissingPhotosResponseObject, error) {
	keys, err := a.backend.Archive.ListMissingPhotos(ctx, getUserID(ctx))
	if err != nil {
		return nil, err
	}
	return apigen.GetMissingPhotos200JSONResponse{Keys: keys}, nil
}

func formatETag(version string) string {
	return `"` + version + `"`
}

// parseETag accepts the "W/" prefix, which a proxy adds when it compresses a response.
func parseETag(header string) string {
	return strings.Trim(strings.TrimPrefix(header, "W/"), `"`)
}
