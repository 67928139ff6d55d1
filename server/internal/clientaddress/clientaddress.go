// Package clientaddress identifies the client of a request for rate limiting.
package clientaddress

import (
	"fmt"
	"net/http"
	"net/netip"
	"slices"
	"strings"
)

// One IPv6 subscriber controls at least a /64.
const ipv6SubscriberBits = 64

// Resolver reads X-Forwarded-For only as far as trusted proxies wrote it.
type Resolver struct {
	trustedProxies []netip.Prefix
}

// NewResolver accepts IP addresses and CIDR ranges.
func NewResolver(trustedProxies []string) (*Resolver, error) {
	resolver := &Resolver{}
	for _, text := range trustedProxies {
		prefix, err := parsePrefix(strings.TrimSpace(text))
		if err != nil {
			return nil, fmt.Errorf("TRUSTED_PROXIES entry %q is neither an IP address nor a CIDR range", text)
		}
		resolver.trustedProxies = append(resolver.trustedProxies, prefix)
	}
	return resolver, nil
}

// Resolve returns the client's IPv4 address or IPv6 /64 prefix.
func (r *Resolver) Resolve(request *http.Request) string {
	address := parseAddress(request.RemoteAddr)
	forwardedFor := strings.Split(strings.Join(request.Header.Values("X-Forwarded-For"), ","), ",")
	for _, text := range slices.Backward(forwardedFor) {
		if !r.isTrusted(address) {
			break
		}
		forwarded := parseAddress(strings.TrimSpace(text))
		if !forwarded.IsValid() {
			break
		}
		address = forwarded
	}
	if address.Is6() {
		return netip.PrefixFrom(address, ipv6SubscriberBits).Masked().String()
	}
	return address.String()
}

func (r *Resolver) isTrusted(address netip.Addr) bool {
	return slices.ContainsFunc(r.trustedProxies, func(prefix netip.Prefix) bool { return prefix.Contains(address) })
}

func parsePrefix(text string) (netip.Prefix, error) {
	if address, err := netip.ParseAddr(text); err == nil {
		return address.Prefix(address.BitLen())
	}
	return netip.ParsePrefix(text)
}

// parseAddress accepts an optional port, and returns the zero Addr for invalid text.
func parseAddress(text string) netip.Addr {
	if addressPort, err := netip.ParseAddrPort(text); err == nil {
		return addressPort.Addr().Unmap()
	}
	if address, err := netip.ParseAddr(text); err == nil {
		return address.Unmap()
	}
	return netip.Addr{}
}
