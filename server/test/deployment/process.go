package deployment

import (
	"fmt"
	"net"
	"os"
	"os/exec"
	"path/filepath"
	"strings"
	"sync"
	"syscall"
	"testing"

	"github.com/stretchr/testify/require"

	"dunlin/server/test/testinfra"
)

// Process is one running copy of the production binary.
type Process struct {
	URL        string
	MetricsURL string
	// Command gives the process ID and, after Stop or Kill, the resource usage.
	Command *exec.Cmd

	deployment *Deployment
	logPath    string
}

// StartProcess starts a server and waits until it listens. It is killed after the test.
func (deployment *Deployment) StartProcess() *Process {
	t := deployment.t
	t.Helper()
	address, metricsAddress := findFreeAddress(t), findFreeAddress(t)
	logFile, err := os.Create(filepath.Join(t.TempDir(), "server.log"))
	require.NoError(t, err)
	defer logFile.Close()

	command := deployment.NewCommand()
	command.Env = append(command.Env, "HTTP_ADDR="+address, "METRICS_ADDR="+metricsAddress)
	command.Stderr = logFile
	require.NoError(t, command.Start())
	process := &Process{
		URL:        "https://" + address,
		MetricsURL: "http://" + metricsAddress + "/metrics",
		Command:    command,
		deployment: deployment,
		logPath:    logFile.Name(),
	}
	t.Cleanup(process.cleanUp)

	testinfra.WaitUntil(t, "the server has started", func() bool {
		log := process.ReadLog()
		require.NotContains(t, log, "server stopped")
		return strings.Contains(log, "server started")
	})
	return process
}

// NewCommand returns an unstarted command for the binary, with Environment as its only variables.
func (deployment *Deployment) NewCommand() *exec.Cmd {
	command := exec.Command(deployment.binaryPath)
	for name, value := range deployment.Environment {
		command.Env = append(command.Env, name+"="+value)
	}
	return command
}

// Stop sends SIGTERM and returns the result of the graceful shutdown.
func (process *Process) Stop() error {
	if err := process.Command.Process.Signal(syscall.SIGTERM); err != nil {
		return err
	}
	return process.Command.Wait()
}

// Kill ends the process as a crash would.
func (process *Process) Kill() { killCommand(process.Command) }

// ReadLog returns what the process has logged so far.
func (process *Process) ReadLog() string {
	content, err := os.ReadFile(process.logPath)
	require.NoError(process.deployment.t, err)
	return string(content)
}

func (process *Process) cleanUp() {
	process.Kill()
	if !process.deployment.t.Failed() {
		return
	}
	for line := range strings.Lines(process.ReadLog()) {
		if !strings.Contains(line, `"level":"INFO"`) {
			process.deployment.t.Log(line)
		}
	}
}

// buildBinary links once for all tests of a package, into a directory that outlives each of them.
var buildBinary = sync.OnceValues(func() (string, error) {
	path := filepath.Join(".build", "server")
	if output, err := exec.Command("go", "build", "-o", path, "dunlin/server/cmd/server").CombinedOutput(); err != nil {
		return "", fmt.Errorf("build the server: %w\n%s", err, output)
	}
	return filepath.Abs(path)
})

func startRedisServer(t testing.TB) (redisURL string) {
	address := findFreeAddress(t)
	host, port, _ := strings.Cut(address, ":")
	command := exec.Command("redis-server", "--bind", host, "--port", port, "--save", "", "--dir", t.TempDir())
	require.NoError(t, command.Start(), "redis-server must be on PATH")
	t.Cleanup(func() { killCommand(command) })
	testinfra.WaitUntil(t, "redis-server listens", func() bool {
		connection, err := net.Dial("tcp", address)
		return err == nil && connection.Close() == nil
	})
	return "redis://" + address
}

// killCommand ignores the errors of a process that has already exited.
func killCommand(command *exec.Cmd) {
	_ = command.Process.Kill()
	_ = command.Wait()
}

func findFreeAddress(t testing.TB) string {
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	defer listener.Close()
	return listener.Addr().String()
}
