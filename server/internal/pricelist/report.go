package pricelist

import (
	"fmt"
	"strings"
	"time"
)

// Report is the result of an import.
type Report struct {
	Changes
	Lists []List
}

// CountUnreadableRows returns the number of rows that were skipped in all lists.
func (r Report) CountUnreadableRows() int {
	count := 0
	for _, list := range r.Lists {
		count += len(list.UnreadableRows)
	}
	return count
}

// String has one line per change, then each list with its unreadable rows, then the totals.
func (r Report) String() string {
	var text strings.Builder
	for _, price := range r.Added {
		fmt.Fprintf(&text, "added %s %s\n", price.Code, formatProduct(price))
	}
	for _, change := range r.Changed {
		fmt.Fprintf(&text, "changed %s %s -> %s\n", change.Old.Code, formatProduct(change.Old), formatProduct(change.New))
	}
	for _, price := range r.Removed {
		fmt.Fprintf(&text, "removed %s %s\n", price.Code, formatProduct(price))
	}
	for _, price := range r.Absent {
		fmt.Fprintf(&text, "absent %s %s\n", price.Code, formatProduct(price))
	}
	for _, list := range r.Lists {
		fmt.Fprintf(&text, "%s: %s list of %s, %d read, %d unreadable\n", list.File, list.Category,
			list.ValidOn.Format(time.DateOnly), len(list.Prices), len(list.UnreadableRows))
		for _, row := range list.UnreadableRows {
			fmt.Fprintf(&text, "%s: page %d: unreadable row %q: %s\n", list.File, row.Page, row.Text, row.Reason)
		}
	}
	fmt.Fprintf(&text, "%d added, %d changed, %d unchanged, %d removed\n",
		len(r.Added), len(r.Changed), r.UnchangedCount, len(r.Removed))
	if r.OutdatedCount > 0 {
		fmt.Fprintf(&text, "%d ignored: the table has a later valid_on than the list\n", r.OutdatedCount)
	}
	if len(r.Absent) > 0 {
		fmt.Fprintf(&text, "%d absent from the lists and kept; if the lists are complete, run again with --prune\n",
			len(r.Absent))
	}
	return text.String()
}

func formatProduct(price Price) string {
	return fmt.Sprintf("%s (%s, pack of %d, €%d.%02d)",
		price.Name, price.Category, price.PackSize, price.PackPriceCents/100, price.PackPriceCents%100)
}
