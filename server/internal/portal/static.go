package portal

import (
	"crypto/sha256"
	"embed"
	"encoding/hex"
	"fmt"
	"io/fs"
	"net/http"
)

//go:embed static
var staticFiles embed.FS

// hashStaticFiles returns the version in the URLs of static files, which changes with their content.
func hashStaticFiles() (string, error) {
	hash := sha256.New()
	err := fs.WalkDir(staticFiles, ".", func(path string, entry fs.DirEntry, err error) error {
		if err != nil || entry.IsDir() {
			return err
		}
		content, err := staticFiles.ReadFile(path)
		hash.Write(content)
		return err
	})
	if err != nil {
		return "", fmt.Errorf("hash static files: %w", err)
	}
	return hex.EncodeToString(hash.Sum(nil)[:6]), nil
}

func newStaticHandler(staticVersion string) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		// During a rolling deployment a replica is also asked for another version, which must not be cached.
		if r.PathValue("version") == staticVersion {
			w.Header().Set("Cache-Control", "public, max-age=31536000, immutable")
		}
		http.ServeFileFS(w, r, staticFiles, "static/"+r.PathValue("file"))
	})
}
