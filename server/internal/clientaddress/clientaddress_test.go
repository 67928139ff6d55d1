package clientaddress_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tercio/server/internal/clientaddress"
)

func TestResolveReturnsTheLastUntrustedAddress(t *testing.T) {
	t.Parallel()
	resolver, err := clientaddress.NewResolver([]string{"192.0.2.0/28", " 192.0.2.99"})
	require.NoError(t, err)

	for name, testCase := range map[string]struct {
		peer         string
		forwardedFor []string
		expected     string
	}{
		"untrusted peer":           {"198.51.100.1:1234", []string{"203.0.113.1"}, "198.51.100.1"},
		"trusted peer":             {"192.0.2.1:1234", []string{"203.0.113.1"}, "203.0.113.1"},
		"entry sent by the client": {"192.0.2.1:1234", []string{"203.0.113.9, 203.0.113.1"}, "203.0.113.1"},
		"two proxies":              {"192.0.2.1:1234", []string{"203.0.113.1", "192.0.2.99"}, "203.0.113.1"},
		"no header":                {"192.0.2.1:1234", nil, "192.0.2.1"},
		"invalid entry":            {"192.0.2.1:1234", []string{"203.0.113.9, unknown"}, "192.0.2.1"},
		"IPv4-mapped peer":         {"[::ffff:192.0.2.1]:1234", []string{"203.0.113.1:80"}, "203.0.113.1"},
		"IPv6 client":              {"[2001:db8:0:1:2:3:4:5]:1234", nil, "2001:db8:0:1::/64"},
	} {
		t.Run(name, func(t *testing.T) {
			request := &http.Request{RemoteAddr: testCase.peer, Header: http.Header{"X-Forwarded-For": testCase.forwardedFor}}

			assert.Equal(t, testCase.expected, resolver.Resolve(request))
		})
	}
}

func TestNewResolverRefusesAHostName(t *testing.T) {
	t.Parallel()

	_, err := clientaddress.NewResolver([]string{"proxy.example"})

	assert.EqualError(t, err, `TRUSTED_PROXIES entry "proxy.example" is neither an IP address nor a CIDR range`)
}
