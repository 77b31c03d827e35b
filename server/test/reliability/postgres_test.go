//go:build reliability

package reliability_test

import (
	"net"
	"os"
	"os/exec"
	"os/user"
	"path/filepath"
	"strconv"
	"strings"
	"syscall"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/require"
)

// cluster is a disposable PostgreSQL server on loopback, with the settings of deploy/postgresql.conf.
type cluster struct {
	*process
	address       string
	dataDirectory string
	logPath       string
}

func startCluster(t *testing.T, logDirectory string) *cluster {
	t.Helper()
	c := &cluster{address: findFreeAddress(t), dataDirectory: createDirectory(t), logPath: filepath.Join(logDirectory, "postgres.log")}
	if credential := findUnprivilegedUser(t); credential != nil {
		require.NoError(t, os.Chown(c.dataDirectory, int(credential.Uid), int(credential.Gid)))
	}
	runCommand(t, c.buildCommand(t, "initdb", "--username=postgres", "--auth=trust", "--encoding=UTF8", "--no-locale", "--no-sync"))
	writeFile(t, filepath.Join(c.dataDirectory, "postgresql.conf"), readFile(t, filepath.Join(deployDirectory, "postgresql.conf")))
	c.startServer(t)
	c.executeAsSuperuser(t, "CREATE ROLE jianlin LOGIN")
	return c
}

func (c *cluster) startServer(t *testing.T) {
	t.Helper()
	host, port, err := net.SplitHostPort(c.address)
	require.NoError(t, err)
	c.process = startProcess(t, c.buildCommand(t, "postgres", "-h", host, "-p", port, "-k", ""), c.logPath)
	c.waitUntilListening(t, c.address, c.logPath)
	waitUntil(t, "PostgreSQL has finished recovery", func() bool {
		connection, err := pgx.Connect(t.Context(), c.buildURL("postgres", "postgres"))
		return err == nil && connection.Close(t.Context()) == nil
	})
}

// createDatabase returns the URL of an empty database whose owner is not a superuser, as in production.
func (c *cluster) createDatabase(t *testing.T, name string) string {
	t.Helper()
	c.executeAsSuperuser(t, "CREATE DATABASE "+name+" OWNER jianlin")
	return c.buildURL("jianlin", name)
}

func (c *cluster) executeAsSuperuser(t *testing.T, statements ...string) {
	t.Helper()
	connection, err := pgx.Connect(t.Context(), c.buildURL("postgres", "postgres"))
	require.NoError(t, err)
	defer connection.Close(t.Context())
	for _, statement := range statements {
		_, err := connection.Exec(t.Context(), statement)
		require.NoError(t, err, statement)
	}
}

func (c *cluster) buildURL(roleName, databaseName string) string {
	return "postgres://" + roleName + "@" + c.address + "/" + databaseName + "?sslmode=disable"
}

func (c *cluster) buildCommand(t *testing.T, program string, arguments ...string) *exec.Cmd {
	t.Helper()
	programDirectory := strings.TrimSpace(runCommand(t, exec.Command("pg_config", "--bindir")))
	command := exec.Command(filepath.Join(programDirectory, program), append(arguments, "-D", c.dataDirectory)...)
	command.Dir = c.dataDirectory
	command.SysProcAttr = &syscall.SysProcAttr{Credential: findUnprivilegedUser(t)}
	return command
}

// findUnprivilegedUser returns nil unless the tests run as root, which PostgreSQL refuses to run as.
func findUnprivilegedUser(t *testing.T) *syscall.Credential {
	t.Helper()
	if os.Geteuid() != 0 {
		return nil
	}
	nobody, err := user.Lookup("nobody")
	require.NoError(t, err)
	userID, err := strconv.Atoi(nobody.Uid)
	require.NoError(t, err)
	groupID, err := strconv.Atoi(nobody.Gid)
	require.NoError(t, err)
	return &syscall.Credential{Uid: uint32(userID), Gid: uint32(groupID)}
}
