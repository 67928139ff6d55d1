// Package mailtest runs an SMTP server on the loopback interface and captures what it receives.
package mailtest

import (
	"io"
	"mime/quotedprintable"
	"net"
	"net/mail"
	"testing"
	"time"

	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/require"
)

const receiveTimeout = time.Minute

// Message is a received e-mail with its body decoded.
type Message struct {
	Header mail.Header
	Body   string
}

// Server is a running SMTP server.
type Server struct {
	// URL is the value for SMTP_URL.
	URL      string
	messages chan Message
	failures chan error
}

// StartServer returns a Server that stops when the test ends.
func StartServer(tb testing.TB) *Server {
	tb.Helper()
	listener, err := new(net.ListenConfig).Listen(tb.Context(), "tcp", "127.0.0.1:0")
	require.NoError(tb, err)
	server := &Server{
		URL:      "smtp://" + listener.Addr().String(),
		messages: make(chan Message, 16),
		failures: make(chan error, 1),
	}
	smtpServer := smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) { return session{server}, nil }))

	serveErr := make(chan error, 1)
	go func() { serveErr <- smtpServer.Serve(listener) }()
	tb.Cleanup(func() {
		require.NoError(tb, listener.Close())
		require.ErrorIs(tb, <-serveErr, net.ErrClosed)
	})
	return server
}

// FailNextDelivery makes the server refuse one message with a temporary error.
func (s *Server) FailNextDelivery() {
	s.failures <- &smtp.SMTPError{Code: 451, Message: "temporary failure"}
}

// WaitForMessage returns the next message, or fails the test after receiveTimeout.
func (s *Server) WaitForMessage(tb testing.TB) Message {
	tb.Helper()
	select {
	case message := <-s.messages:
		return message
	case <-time.After(receiveTimeout):
		tb.Fatalf("no e-mail received within %s", receiveTimeout)
		return Message{}
	}
}

type session struct {
	server *Server
}

func (session) Mail(string, *smtp.MailOptions) error { return nil }
func (session) Rcpt(string, *smtp.RcptOptions) error { return nil }
func (session) Reset()                               {}
func (session) Logout() error                        { return nil }

func (s session) Data(reader io.Reader) error {
	if len(s.server.failures) > 0 {
		return <-s.server.failures
	}
	message, err := mail.ReadMessage(reader)
	if err != nil {
		return err
	}
	body, err := io.ReadAll(quotedprintable.NewReader(message.Body))
	if err != nil {
		return err
	}
	s.server.messages <- Message{Header: message.Header, Body: string(body)}
	return nil
}
