package pricelist

import (
	"bytes"
	"context"
	"errors"
	"fmt"
	"os"
	"os/exec"
	"strings"
	"time"
)

// The full cigar list takes under a second.
const extractTimeout = time.Minute

func readList(ctx context.Context, pdfPath string) (List, error) {
	text, err := extractText(ctx, pdfPath)
	if err != nil {
		return List{}, fmt.Errorf("%s: %w", pdfPath, err)
	}
	list, err := parseList(text)
	if err != nil {
		return List{}, fmt.Errorf("%s: %w", pdfPath, err)
	}
	list.File = pdfPath
	return list, nil
}

func extractText(ctx context.Context, pdfPath string) (string, error) {
	pdf, err := os.ReadFile(pdfPath)
	if err != nil {
		return "", err
	}
	ctx, cancel := context.WithTimeout(ctx, extractTimeout)
	defer cancel()

	// -raw keeps content stream order, in which the lines of a wrapped name are consecutive.
	command := exec.CommandContext(ctx, "pdftotext", "-raw", "-enc", "UTF-8", "-", "-")
	command.Stdin = bytes.NewReader(pdf)
	text, err := command.Output()
	if errors.Is(err, exec.ErrNotFound) {
		return "", errors.New("pdftotext is not in PATH; install Poppler")
	}
	if exitError, ok := errors.AsType[*exec.ExitError](err); ok {
		cause, _, _ := strings.Cut(string(exitError.Stderr), "\n")
		return "", fmt.Errorf("not a readable PDF: pdftotext: %w: %s", err, cause)
	}
	if err != nil {
		return "", fmt.Errorf("run pdftotext: %w", err)
	}
	return string(text), nil
}
