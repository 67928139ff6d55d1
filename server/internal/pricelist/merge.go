package pricelist

import (
	"cmp"
	"slices"
	"strings"
	"time"

	"tercio/server/internal/apigen"
)

// Changes describes the effect of an import on the price table.
type Changes struct {
	Added          []Price
	Changed        []Change
	UnchangedCount int
	// OutdatedCount counts listed prices that were ignored because the table has a later date.
	OutdatedCount int
	// Absent holds the prices that the lists lack and the table keeps; Removed, the pruned ones.
	Absent  []Price
	Removed []Price
}

// Change is a new name, category, pack size or pack price of one code.
type Change struct {
	Old, New Price
}

// mergeLists applies lists to existing by code. Rows keep their order within a category and new
// codes follow them, so that the file's diff shows only what changed.
func mergeLists(existing []Price, lists []List, shouldPrune bool) ([]Price, Changes) {
	codes, latestByCode := collectLatestPrices(lists)
	coverage := newListCoverage(lists)

	var merged []Price
	var changes Changes
	for _, old := range existing {
		latest, isListed := latestByCode[old.Code]
		delete(latestByCode, old.Code)
		switch {
		case isListed:
			merged = append(merged, changes.applyUpdate(old, latest))
		case !coverage.shouldList(old):
			merged = append(merged, old)
		case shouldPrune:
			changes.Removed = append(changes.Removed, old)
		default:
			changes.Absent = append(changes.Absent, old)
			merged = append(merged, old)
		}
	}
	for _, code := range codes {
		if price, isNew := latestByCode[code]; isNew {
			changes.Added = append(changes.Added, price)
		}
	}
	merged = append(merged, changes.Added...)
	slices.SortStableFunc(merged, func(a, b Price) int { return cmp.Compare(a.Category, b.Category) })
	return merged, changes
}

// collectLatestPrices returns the distinct codes in list order, and the latest price of each.
func collectLatestPrices(lists []List) ([]string, map[string]Price) {
	var codes []string
	latestByCode := map[string]Price{}
	for _, list := range lists {
		for _, price := range list.Prices {
			latest, isSeen := latestByCode[price.Code]
			if !isSeen {
				codes = append(codes, price.Code)
			}
			if !isSeen || !price.ValidOn.Before(latest.ValidOn) {
				latestByCode[price.Code] = price
			}
		}
	}
	return codes, latestByCode
}

// applyUpdate records how listed differs from old, and returns the one that the table keeps.
func (c *Changes) applyUpdate(old, listed Price) Price {
	switch {
	case listed.ValidOn.Before(old.ValidOn):
		c.OutdatedCount++
		return old
	case formatProduct(listed) == formatProduct(old):
		c.UnchangedCount++
	default:
		c.Changed = append(c.Changed, Change{Old: old, New: listed})
	}
	return listed
}

// listCoverage tells whether a code's absence from the lists is meaningful. It is not for a
// category that was not imported, a price that is newer than the lists, or an unreadable row.
type listCoverage struct {
	latestDateByCategory map[apigen.PriceRowCategory]time.Time
	unreadableCodes      map[string]bool
}

func newListCoverage(lists []List) listCoverage {
	coverage := listCoverage{map[apigen.PriceRowCategory]time.Time{}, map[string]bool{}}
	for _, list := range lists {
		if list.ValidOn.After(coverage.latestDateByCategory[list.Category]) {
			coverage.latestDateByCategory[list.Category] = list.ValidOn
		}
		for _, row := range list.UnreadableRows {
			code, _, _ := strings.Cut(row.Text, " ")
			coverage.unreadableCodes[strings.TrimLeft(code, "0")] = true
		}
	}
	return coverage
}

func (c listCoverage) shouldList(price Price) bool {
	latestDate, isImported := c.latestDateByCategory[price.Category]
	return isImported && !price.ValidOn.After(latestDate) && !c.unreadableCodes[price.Code]
}
