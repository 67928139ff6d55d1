package archive

// Page locates one page among the matches of a query. Without matches, there is one empty page.
type Page struct {
	MatchCount int
	// PageNumber starts at 1.
	PageNumber int
	PageCount  int
}

// selectPage returns the page nearest to pageNumber, and the offset of its first match.
func selectPage(matchCount, pageNumber, pageSize int) (page Page, offset int) {
	pageCount := max(1, (matchCount+pageSize-1)/pageSize)
	pageNumber = min(max(pageNumber, 1), pageCount)
	return Page{MatchCount: matchCount, PageNumber: pageNumber, PageCount: pageCount}, (pageNumber - 1) * pageSize
}
