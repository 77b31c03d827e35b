// Package network classifies the hosts that the server connects to.
package network

import "net"

// IsLoopback reports whether host is this machine, the only peer that may be reached without TLS.
func IsLoopback(host string) bool {
	return host == "localhost" || net.ParseIP(host).IsLoopback()
}
