package portal

import "strings"

type navigationLink struct {
	Path      string
	LabelKey  string
	Icon      string
	IsCurrent bool
}

func listNavigationLinks(currentPath string) []navigationLink {
	links := []navigationLink{
		{Path: journalPath, LabelKey: "journal.title", Icon: "journal"},
		{Path: "/portal/humidor", LabelKey: "humidor.tab", Icon: "humidor"},
		{Path: "/portal/to-try", LabelKey: "toTry.title", Icon: "bookmark"},
		{Path: "/portal/account", LabelKey: "profile.title", Icon: "account"},
	}
	for index, link := range links {
		links[index].IsCurrent = strings.HasPrefix(currentPath, link.Path)
	}
	return links
}
