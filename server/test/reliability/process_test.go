//go:build reliability

package reliability_test

import (
	"net"
	"os"
	"os/exec"
	"syscall"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
)

const (
	waitTimeout  = time.Minute
	pollInterval = 25 * time.Millisecond
)

// process is a child process that ends with its test.
type process struct {
	command *exec.Cmd
	exited  chan struct{}
}

// startProcess appends the output of command to the file at logPath.
func startProcess(t *testing.T, command *exec.Cmd, logPath string) *process {
	t.Helper()
	logFile, err := os.OpenFile(logPath, os.O_CREATE|os.O_APPEND|os.O_WRONLY, 0o644)
	require.NoError(t, err)
	defer logFile.Close()
	command.Stdout, command.Stderr = logFile, logFile
	require.NoError(t, command.Start())

	started := &process{command: command, exited: make(chan struct{})}
	go func() {
		_ = command.Wait()
		close(started.exited)
	}()
	t.Cleanup(func() { started.stopWithSignal(syscall.SIGINT) })
	return started
}

// stopWithSignal returns when the process has exited.
func (p *process) stopWithSignal(signal syscall.Signal) {
	_ = p.command.Process.Signal(signal)
	<-p.exited
}

func runCommand(t *testing.T, command *exec.Cmd) string {
	t.Helper()
	output, err := command.CombinedOutput()
	require.NoError(t, err, "%s: %s", command, output)
	return string(output)
}

func waitUntil(t *testing.T, description string, isMet func() bool) {
	t.Helper()
	for deadline := time.Now().Add(waitTimeout); !isMet(); time.Sleep(pollInterval) {
		require.False(t, time.Now().After(deadline), "timed out after %s waiting until %s", waitTimeout, description)
	}
}

func listenOnLoopback(t *testing.T) net.Listener {
	t.Helper()
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	return listener
}

func findFreeAddress(t *testing.T) string {
	t.Helper()
	listener := listenOnLoopback(t)
	defer listener.Close()
	return listener.Addr().String()
}

// waitUntilListening stops the test with the process's log if it exits first.
func (p *process) waitUntilListening(t *testing.T, address, logPath string) {
	t.Helper()
	waitUntil(t, address+" accepts connections", func() bool {
		select {
		case <-p.exited:
			t.Fatalf("%s exited: %s", p.command, readFile(t, logPath))
		default:
		}
		connection, err := net.Dial("tcp", address)
		return err == nil && connection.Close() == nil
	})
}

// createDirectory differs from t.TempDir in that other users can enter it: under root, PostgreSQL and nginx's
// workers run as nobody.
func createDirectory(t *testing.T) string {
	t.Helper()
	directory, err := os.MkdirTemp("", "jianlin-reliability-")
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, os.RemoveAll(directory)) })
	require.NoError(t, os.Chmod(directory, 0o755))
	return directory
}

func readFile(t *testing.T, path string) string {
	t.Helper()
	data, err := os.ReadFile(path)
	require.NoError(t, err)
	return string(data)
}

func writeFile(t *testing.T, path, text string) {
	t.Helper()
	require.NoError(t, os.WriteFile(path, []byte(text), 0o644))
}
