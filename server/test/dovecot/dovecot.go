// Package dovecot runs a real Dovecot 2.3 on loopback, as root or as an ordinary user.
// Every username is an account, and all accounts have the same Password.
package dovecot

import (
	"errors"
	"fmt"
	"net"
	"net/http/httptest"
	"os"
	"os/exec"
	"path/filepath"
	"strconv"
	"strings"
	"syscall"
	"time"

	"github.com/emersion/go-imap/v2/imapclient"

	"dunlin/server/dev/mailserver"
	"dunlin/server/internal/mail"
)

// Password logs in to any account.
const Password = "dovecot-password"

const (
	startTimeout      = time.Minute
	startPollInterval = 20 * time.Millisecond
)

// Config describes a Server.
type Config struct {
	// Certificate is required. Share that of a mailserver.Server to trust both servers at once.
	Certificate mailserver.Certificate
	// IMAPMailboxes exist in each account beside INBOX. They default to mailserver.StandardMailboxes.
	IMAPMailboxes []mailserver.IMAPMailbox
	// Capabilities replaces the advertised list. Dovecot still accepts the commands that it omits.
	Capabilities string
	// FindTokenOwner returns the username for which an XOAUTH2 token is valid, or "".
	FindTokenOwner func(accessToken string) string
}

// Server is a running Dovecot.
type Server struct {
	Config
	Directory    string
	Port         int
	StartTLSPort int

	introspection *httptest.Server
	process       *exec.Cmd
}

// Start returns when Dovecot accepts logins.
func Start(config Config) (*Server, error) {
	if config.IMAPMailboxes == nil {
		config.IMAPMailboxes = mailserver.StandardMailboxes()
	}
	// TMPDIR can be too long for the paths of Unix sockets, or closed to Dovecot's own users.
	directory, err := os.MkdirTemp("/tmp", "dovecot")
	if err != nil {
		return nil, fmt.Errorf("create Dovecot directory: %w", err)
	}
	server := &Server{Config: config, Directory: directory}
	server.introspection = httptest.NewServer(server.newIntrospectionHandler())
	if err := server.startProcess(); err != nil {
		return nil, errors.Join(fmt.Errorf("start Dovecot: %w\n%s", err, server.ReadLog()), server.Close())
	}
	return server, nil
}

// Close stops Dovecot and deletes its mail.
func (server *Server) Close() error {
	server.introspection.Close()
	if server.process != nil {
		// The process group includes the IMAP sessions, which outlive their master for a while.
		_ = syscall.Kill(-server.process.Process.Pid, syscall.SIGKILL)
		_ = server.process.Wait()
	}
	return os.RemoveAll(server.Directory)
}

// GetIMAPEndpoint returns the settings of an account for the implicit TLS listener.
func (server *Server) GetIMAPEndpoint(username string) mail.Endpoint {
	return mail.Endpoint{Host: mailserver.Host, Port: server.Port, UseTLS: true, Username: username, Password: Password}
}

// OpenClient logs in as another mail client of the user.
func (server *Server) OpenClient(username string) (*imapclient.Client, error) {
	tlsConfig := mail.Dialer{RootCAs: server.Certificate.RootCAs}.NewTLSConfig(mailserver.Host)
	return mailserver.DialClient(net.JoinHostPort(mailserver.Host, strconv.Itoa(server.Port)), tlsConfig, username, Password)
}

// SetUIDValidity invalidates the UIDs of one IMAP mailbox.
func (server *Server) SetUIDValidity(username, imapMailbox string, uidValidity int) error {
	return server.RunDoveadm("mailbox", "update", "-u", username, "--uid-validity", strconv.Itoa(uidValidity), imapMailbox)
}

// RunDoveadm runs an administration command against this server.
func (server *Server) RunDoveadm(arguments ...string) error {
	command := exec.Command("doveadm", append([]string{"-c", server.getPath("dovecot.conf")}, arguments...)...)
	if output, err := command.CombinedOutput(); err != nil {
		return fmt.Errorf("doveadm %v: %w: %s", arguments, err, output)
	}
	return nil
}

// ReadLog returns what Dovecot has logged so far.
func (server *Server) ReadLog() string {
	content, _ := os.ReadFile(server.getPath("dovecot.log"))
	return string(content)
}

func (server *Server) startProcess() error {
	if err := server.writeConfiguration(); err != nil {
		return err
	}
	logFile, err := os.OpenFile(server.getPath("dovecot.log"), os.O_CREATE|os.O_WRONLY|os.O_APPEND, 0o600)
	if err != nil {
		return err
	}
	defer logFile.Close()
	process := exec.Command(findExecutable(), "-F", "-c", server.getPath("dovecot.conf"))
	process.Stderr = logFile
	process.SysProcAttr = &syscall.SysProcAttr{Setpgid: true}
	if err := process.Start(); err != nil {
		return err
	}
	server.process = process

	for deadline := time.Now().Add(startTimeout); ; time.Sleep(startPollInterval) {
		client, err := server.OpenClient("readiness")
		if err == nil {
			return client.Close()
		}
		if time.Now().After(deadline) || strings.Contains(server.ReadLog(), "Fatal:") {
			return err
		}
	}
}

// findExecutable falls back to Debian's location, which is not on an ordinary user's PATH.
func findExecutable() string {
	if path, err := exec.LookPath("dovecot"); err == nil {
		return path
	}
	return "/usr/sbin/dovecot"
}

func (server *Server) getPath(elements ...string) string {
	return filepath.Join(append([]string{server.Directory}, elements...)...)
}
