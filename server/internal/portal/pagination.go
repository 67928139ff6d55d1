package portal

type pageLink struct {
	Number    int
	Path      string
	IsCurrent bool
	// IsAfterGap is true if the preceding page has no link.
	IsAfterGap bool
}

// ListPageLinks links the first page, the last page, and the current page with its neighbours.
func (p journalPage) ListPageLinks() []pageLink {
	var links []pageLink
	previousNumber := 0
	for _, number := range []int{1, p.PageNumber - 1, p.PageNumber, p.PageNumber + 1, p.PageCount} {
		if number <= previousNumber || number > p.PageCount {
			continue
		}
		links = append(links, pageLink{
			Number:     number,
			Path:       p.Query.formatPath(number),
			IsCurrent:  number == p.PageNumber,
			IsAfterGap: number > previousNumber+1,
		})
		previousNumber = number
	}
	return links
}

// FormatRelativePagePath returns the path of the page at offset from this one, or "" if there is none.
func (p journalPage) FormatRelativePagePath(offset int) string {
	number := p.PageNumber + offset
	if number < 1 || number > p.PageCount {
		return ""
	}
	return p.Query.formatPath(number)
}
