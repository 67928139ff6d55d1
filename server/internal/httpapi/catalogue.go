package httpapi

import (
	"context"
	"errors"
	"fmt"
	"net/http"
	"strconv"

	"tercio/server/internal/apigen"
	"tercio/server/internal/catalogue"
)

// gzipCatalogueResponse sends the published file as it is stored, without decoding it.
type gzipCatalogueResponse []byte

func (body gzipCatalogueResponse) VisitGetCatalogueResponse(w http.ResponseWriter) error {
	w.Header().Set("Content-Type", "application/json")
	w.Header().Set("Content-Encoding", "gzip")
	w.Header().Set("Content-Length", strconv.Itoa(len(body)))
	_, err := w.Write(body)
	return err
}

func (a *api) GetCatalogue(
	ctx context.Context, request apigen.GetCatalogueRequestObject,
) (apigen.GetCatalogueResponseObject, error) {
	version := getOrZero(request.Params.Version)
	if version < 0 {
		return nil, fmt.Errorf("%w: version is %d, expected at least 0", errInvalidRequest, version)
	}
	gzipBody, err := a.backend.Catalogue.GetNewerThan(ctx, version)
	if errors.Is(err, catalogue.ErrNoNewerVersion) {
		return apigen.GetCatalogue304Response{}, nil
	}
	if err != nil {
		return nil, err
	}
	return gzipCatalogueResponse(gzipBody), nil
}

func (a *api) CreateCigarReport(
	ctx context.Context, request apigen.CreateCigarReportRequestObject,
) (apigen.CreateCigarReportResponseObject, error) {
	if err := a.backend.Reports.Create(ctx, *request.Body, getClientAddress(ctx)); err != nil {
		return nil, err
	}
	return apigen.CreateCigarReport204Response{}, nil
}
