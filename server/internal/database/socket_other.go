//go:build !unix

package database

import "net"

// isSocketReadable needs a non-blocking peek, which package syscall offers only on Unix.
func isSocketReadable(net.Conn) bool {
	return false
}
