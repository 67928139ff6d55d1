package portal

import (
	"net/url"
	"strconv"

	"tercio/server/internal/archive"
)

type pagination struct {
	Links []pageLink
	// PreviousPath is empty on the first page, and NextPath on the last.
	PreviousPath, NextPath string
}

type pageLink struct {
	Number    int
	Path      string
	IsCurrent bool
	// IsAfterGap is true if the preceding page has no link.
	IsAfterGap bool
}

// parsePageNumber returns 1 for a missing or invalid parameter.
func parsePageNumber(parameters url.Values) int {
	pageNumber, err := strconv.Atoi(parameters.Get("page"))
	if err != nil {
		return 1
	}
	return pageNumber
}

// newPagination links the first page, the last page, and the current page with its neighbours.
func newPagination(current archive.Page, formatPath func(pageNumber int) string) pagination {
	var result pagination
	if current.PageNumber > 1 {
		result.PreviousPath = formatPath(current.PageNumber - 1)
	}
	if current.PageNumber < current.PageCount {
		result.NextPath = formatPath(current.PageNumber + 1)
	}
	previousNumber := 0
	for _, number := range []int{1, current.PageNumber - 1, current.PageNumber, current.PageNumber + 1, current.PageCount} {
		if number <= previousNumber || number > current.PageCount {
			continue
		}
		result.Links = append(result.Links, pageLink{
			Number:     number,
			Path:       formatPath(number),
			IsCurrent:  number == current.PageNumber,
			IsAfterGap: number > previousNumber+1,
		})
		previousNumber = number
	}
	return result
}
