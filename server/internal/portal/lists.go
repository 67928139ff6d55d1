package portal

import (
	"net/http"

	"tercio/server/internal/apigen"
)

type humidorPage struct {
	Items      []apigen.ListItem
	CigarCount int
}

func (p *portal) handleHumidorPage(r *request) error {
	items, err := p.backend.Archive.ListItems(r.Context(), r.session.User.ID, apigen.ListItemListHumidor)
	if err != nil {
		return err
	}
	page := humidorPage{Items: items}
	for _, item := range items {
		page.CigarCount += item.Quantity
	}
	return r.renderPage(http.StatusOK, "humidor", page)
}

func (p *portal) handleToTryPage(r *request) error {
	items, err := p.backend.Archive.ListItems(r.Context(), r.session.User.ID, apigen.ListItemListToTry)
	if err != nil {
		return err
	}
	return r.renderPage(http.StatusOK, "to_try", items)
}
