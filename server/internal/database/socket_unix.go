//go:build unix

package database

import (
	"crypto/tls"
	"errors"
	"net"
	"syscall"
)

// isSocketReadable reports, without blocking or consuming input, whether the peer has sent data or closed conn.
func isSocketReadable(conn net.Conn) bool {
	if tlsConn, isTLS := conn.(*tls.Conn); isTLS {
		conn = tlsConn.NetConn()
	}
	socket, isSocket := conn.(syscall.Conn)
	if !isSocket {
		return false
	}
	rawConn, err := socket.SyscallConn()
	if err != nil {
		return true
	}
	var peekErr error
	// RawConn.Read would wait for the read lock, which pgx's background reader can hold.
	err = rawConn.Control(func(descriptor uintptr) {
		_, _, peekErr = syscall.Recvfrom(int(descriptor), make([]byte, 1), syscall.MSG_PEEK)
	})
	return err != nil || !errors.Is(peekErr, syscall.EAGAIN)
}
