package portal

import (
	"crypto/sha256"
	"embed"
	"encoding/hex"
	"fmt"
	"io/fs"
	"net/http"
	"strings"
)

//go:embed static
var staticFiles embed.FS

// scanStaticFiles returns the embedded paths, and a version for their URLs that changes with their content.
func scanStaticFiles() (filePaths []string, version string, err error) {
	hash := sha256.New()
	err = fs.WalkDir(staticFiles, ".", func(filePath string, entry fs.DirEntry, err error) error {
		if err != nil || entry.IsDir() {
			return err
		}
		filePaths = append(filePaths, filePath)
		content, err := staticFiles.ReadFile(filePath)
		hash.Write(content)
		return err
	})
	if err != nil {
		return nil, "", fmt.Errorf("scan static files: %w", err)
	}
	return filePaths, hex.EncodeToString(hash.Sum(nil)[:6]), nil
}

func registerStaticFiles(mux *http.ServeMux, filePaths []string, version string) {
	for _, filePath := range filePaths {
		pattern := "GET /portal/static/{version}/" + strings.TrimPrefix(filePath, "static/")
		mux.HandleFunc(pattern, func(w http.ResponseWriter, r *http.Request) {
			// During a rolling deployment a replica is also asked for another version, which must not be cached.
			if r.PathValue("version") == version {
				w.Header().Set("Cache-Control", "public, max-age=31536000, immutable")
			}
			http.ServeFileFS(w, r, staticFiles, filePath)
		})
	}
}
