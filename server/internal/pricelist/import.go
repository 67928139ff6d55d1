package pricelist

import (
	"context"
	"errors"
	"fmt"
	"io/fs"
	"os"
	"path/filepath"

	"tercio/server/internal/catalogue/sourcefile"
)

// Import merges the ADM lists at pdfPaths into the CSV file at tablePath, which it creates if
// needed. It leaves the file unchanged if that file or any PDF is invalid as a whole. Single
// unreadable rows are no error: the report names them.
func Import(ctx context.Context, tablePath string, pdfPaths []string, shouldPrune bool) (Report, error) {
	existing, err := readExistingPrices(tablePath)
	if err != nil {
		return Report{}, err
	}
	lists := make([]List, len(pdfPaths))
	for index, pdfPath := range pdfPaths {
		if lists[index], err = readList(ctx, pdfPath); err != nil {
			return Report{}, err
		}
	}

	merged, changes := mergeLists(existing, lists, shouldPrune)
	data, err := encodeTable(merged)
	if err != nil {
		return Report{}, err
	}
	if err := sourcefile.ReplaceFile(tablePath, data); err != nil {
		return Report{}, err
	}
	return Report{Lists: lists, Changes: changes}, nil
}

func readExistingPrices(tablePath string) ([]Price, error) {
	info, err := os.Stat(tablePath)
	if errors.Is(err, fs.ErrNotExist) || err == nil && info.Size() == 0 {
		return []Price{}, nil
	}
	var errs sourcefile.ErrorList
	prices, _ := ReadTable(os.DirFS(filepath.Dir(tablePath)), filepath.Base(tablePath), &errs)
	if err := errs.Err(); err != nil {
		return nil, fmt.Errorf("read %s: %w", tablePath, err)
	}
	return prices, nil
}
