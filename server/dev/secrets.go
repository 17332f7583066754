package main

import (
	"crypto/rand"
	"errors"
	"fmt"
	"io/fs"
	"os"
	"path/filepath"
)

// dataDirectory is relative to server/, where the npm scripts run this command.
const dataDirectory = "dev/.data"

// loadOrCreateSecret returns a random secret that stays the same in this checkout. A fixed secret
// would not protect the password of a real mailbox that a developer connects.
func loadOrCreateSecret(name string) (string, error) {
	path := filepath.Join(dataDirectory, name)
	content, err := os.ReadFile(path)
	if errors.Is(err, fs.ErrNotExist) {
		content = []byte(rand.Text() + rand.Text())
		err = errors.Join(os.MkdirAll(dataDirectory, 0o700), os.WriteFile(path, content, 0o600))
	}
	if err != nil {
		return "", fmt.Errorf("load secret %s: %w", path, err)
	}
	return string(content), nil
}
