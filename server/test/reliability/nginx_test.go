//go:build reliability

package reliability_test

import (
	"crypto/tls"
	"crypto/x509"
	"encoding/pem"
	"net/http/httptest"
	"os"
	"os/exec"
	"path/filepath"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"
)

const consolePage = "<!doctype html><title>console</title>"

// mainConfiguration takes the place of the distribution's nginx.conf. Its paths are relative to nginx's prefix.
const mainConfiguration = `
daemon off;
pid nginx.pid;
error_log stderr info;
events { worker_connections 1024; }
http {
    types { text/html html; }
    client_body_temp_path body;
    proxy_temp_path proxy;
    fastcgi_temp_path fastcgi;
    scgi_temp_path scgi;
    uwsgi_temp_path uwsgi;
    access_log nginx-default-access.log;
    include jianlin.conf;
}`

// startProxy runs deploy/nginx.conf with only its addresses and paths replaced.
func (d *deployment) startProxy(t *testing.T) {
	t.Helper()
	configuration := readFile(t, filepath.Join(deployDirectory, "nginx.conf"))
	for production, replacement := range map[string]string{
		"127.0.0.1:8081 ":  d.replicas[0].address + " ",
		"127.0.0.1:8082 ":  d.replicas[1].address + " ",
		"listen 80 ":       "listen " + d.plaintextAddress + " ",
		"listen 443 ":      "listen " + d.address + " ",
		"/etc/jianlin/tls": d.directory,
		"/var/log/nginx":   d.directory,
		"/opt/jianlin":     d.directory,
	} {
		require.Contains(t, configuration, production)
		configuration = strings.ReplaceAll(configuration, production, replacement)
	}
	writeFile(t, filepath.Join(d.directory, "jianlin.conf"), configuration)
	writeFile(t, filepath.Join(d.directory, "nginx.conf"), mainConfiguration)
	require.NoError(t, os.Mkdir(filepath.Join(d.directory, "console"), 0o755))
	writeFile(t, filepath.Join(d.directory, "console", "index.html"), consolePage)

	// Debian installs nginx outside an ordinary user's PATH.
	program, err := exec.LookPath("nginx")
	if err != nil {
		program = "/usr/sbin/nginx"
	}
	logPath := filepath.Join(d.directory, "nginx-error.log")
	nginx := startProcess(t, exec.Command(program, "-p", d.directory, "-c", "nginx.conf", "-e", "stderr"), logPath)
	nginx.waitUntilListening(t, d.address, logPath)
}

// writeCertificate stores httptest's loopback certificate for nginx and returns client settings that trust it.
func writeCertificate(t *testing.T, directory string) *tls.Config {
	t.Helper()
	server := httptest.NewTLSServer(nil)
	defer server.Close()
	key, err := x509.MarshalPKCS8PrivateKey(server.TLS.Certificates[0].PrivateKey)
	require.NoError(t, err)
	writeFile(t, filepath.Join(directory, "privkey.pem"), string(pem.EncodeToMemory(&pem.Block{Type: "PRIVATE KEY", Bytes: key})))
	writeFile(t, filepath.Join(directory, "fullchain.pem"), string(pem.EncodeToMemory(&pem.Block{Type: "CERTIFICATE", Bytes: server.Certificate().Raw})))

	roots := x509.NewCertPool()
	roots.AddCert(server.Certificate())
	return &tls.Config{RootCAs: roots}
}
