package dovecot

import (
	"bytes"
	"errors"
	"fmt"
	"io/fs"
	"iter"
	"os"
	"path/filepath"
	"strconv"
	"time"
)

// Message is an unread email for WriteInbox.
type Message struct {
	Raw        []byte
	ReceivedAt time.Time
}

// WriteInbox writes messages straight into an account's Maildir, which is much faster than APPEND and
// accepts any bytes. Call it once per account, before the first login. UIDs follow the order of messages.
func (server *Server) WriteInbox(username string, messages iter.Seq[Message]) error {
	maildir := server.getPath("mail", username)
	for _, name := range []string{"cur", "new", "tmp"} {
		if err := os.MkdirAll(filepath.Join(maildir, name), 0o700); err != nil {
			return err
		}
	}
	// Dovecot orders new files by the timestamp that starts their name.
	timestamp := 1_000_000_000
	for message := range messages {
		timestamp++
		wireSize := len(message.Raw) + bytes.Count(message.Raw, []byte("\n")) - bytes.Count(message.Raw, []byte("\r\n"))
		path := filepath.Join(maildir, "cur", fmt.Sprintf("%d.M0.test,S=%d,W=%d:2,", timestamp, len(message.Raw), wireSize))
		if err := errors.Join(os.WriteFile(path, message.Raw, 0o600), os.Chtimes(path, message.ReceivedAt, message.ReceivedAt)); err != nil {
			return err
		}
	}
	return giveToMailUser(maildir)
}

func giveToMailUser(directory string) error {
	mailUser, err := findMailUser()
	if err != nil {
		return err
	}
	userID, userErr := strconv.Atoi(mailUser.Uid)
	groupID, groupErr := strconv.Atoi(mailUser.Gid)
	if err := errors.Join(userErr, groupErr); err != nil {
		return err
	}
	return filepath.WalkDir(directory, func(path string, _ fs.DirEntry, err error) error {
		return errors.Join(err, os.Lchown(path, userID, groupID))
	})
}
