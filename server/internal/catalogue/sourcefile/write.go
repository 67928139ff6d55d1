package sourcefile

import (
	"errors"
	"fmt"
	"os"
)

// ReplaceFile writes data to path by an atomic rename, so a failed write keeps the old content.
func ReplaceFile(path string, data []byte) error {
	temporaryPath := path + ".tmp"
	err := os.WriteFile(temporaryPath, data, 0o644)
	if err == nil {
		err = os.Rename(temporaryPath, path)
	}
	if err != nil {
		return errors.Join(fmt.Errorf("write %s: %w", path, err), os.RemoveAll(temporaryPath))
	}
	return nil
}
