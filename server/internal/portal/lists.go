package portal

import (
	"net/http"
	"strconv"

	"tercio/server/internal/apigen"
	"tercio/server/internal/archive"
)

type listPage struct {
	archive.ItemPage

	Pagination pagination
}

func (p *portal) handleHumidorPage(r *request) error {
	return p.renderList(r, "humidor", apigen.ListItemListHumidor)
}

func (p *portal) handleToTryPage(r *request) error {
	return p.renderList(r, "to_try", apigen.ListItemListToTry)
}

func (p *portal) renderList(r *request, pageName string, list apigen.ListItemList) error {
	page, err := p.backend.Archive.ListItems(r.Context(), r.session.User.ID, list, parsePageNumber(r.URL.Query()))
	if err != nil {
		return err
	}
	formatPath := func(pageNumber int) string { return r.URL.Path + "?page=" + strconv.Itoa(pageNumber) }
	return r.renderPage(http.StatusOK, pageName, listPage{ItemPage: page, Pagination: newPagination(page.Page, formatPath)})
}
