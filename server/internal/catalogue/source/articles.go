package source

import (
	"tercio/server/internal/apigen"
	"tercio/server/internal/catalogue/csvtable"
)

const (
	articlesFile      = "articles.csv"
	articlesDirectory = "articles"
)

var articleSections = []apigen.ArticleSection{
	apigen.ArticleSectionGuide, apigen.ArticleSectionTuscan, apigen.ArticleSectionHumidor,
	apigen.ArticleSectionPairings, apigen.ArticleSectionClassification, apigen.ArticleSectionBest2015,
}

func (b *builder) readArticles() {
	pagesByID := b.readPages(articlesDirectory)
	table := b.readTable(articlesFile, csvtable.Schema{Required: []string{"id", "section", "free"}})
	articles := csvtable.NewIndex[apigen.Article](table)
	b.file.Articles = make([]apigen.Article, len(table.Rows))
	for index, row := range table.Rows {
		article := apigen.Article{
			ID:      getID(row, "id"),
			Section: csvtable.GetEnum(row, "section", articleSections),
			Free:    row.GetBool("free"),
		}
		b.requireFallbackPage(row, "id", articlesDirectory, article.ID)
		for _, page := range pagesByID[article.ID] {
			setTranslation(&article.Title, page.language, page.Title)
			setTranslation(&article.Summary, page.language, page.Summary)
			setTranslation(&article.Body, page.language, page.Body)
		}
		articles.Add(row, "id", article.ID, article)
		b.file.Articles[index] = article
	}
	b.rejectUnlistedPages(pagesByID, articlesFile, articles.IsMissing)
}
