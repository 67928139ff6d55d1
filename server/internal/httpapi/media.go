package httpapi

import (
	"context"
	"errors"
	"fmt"
	"io"

	"tercio/server/internal/apigen"
)

func (a *api) GetMedia(
	ctx context.Context, request apigen.GetMediaRequestObject,
) (apigen.GetMediaResponseObject, error) {
	file, err := a.backend.Media.OpenPhoto(ctx, getUserID(ctx), request.Key)
	if err != nil {
		return nil, err
	}
	info, err := file.Stat()
	if err != nil {
		return nil, errors.Join(err, file.Close())
	}
	// The response closes the file.
	return apigen.GetMedia200ImageJpegResponse{Body: file, ContentLength: info.Size()}, nil
}

func (a *api) PutMedia(
	ctx context.Context, request apigen.PutMediaRequestObject,
) (apigen.PutMediaResponseObject, error) {
	content, err := io.ReadAll(request.Body)
	if err != nil {
		return nil, fmt.Errorf("%w: read body: %w", errInvalidRequest, err)
	}
	if err := a.backend.Media.PutPhoto(ctx, getUserID(ctx), request.Key, content); err != nil {
		return nil, err
	}
	return apigen.PutMedia204Response{}, nil
}
