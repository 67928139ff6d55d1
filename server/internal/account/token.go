package account

import (
	"fmt"
	"strings"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
	lru "github.com/hashicorp/golang-lru/v2"
)

// An entry takes about 300 bytes.
const maxCachedTokenCount = 10_000

// tokenCodec converts between a session's ID and its JWT.
type tokenCodec struct {
	secret []byte
	// Spares a polling client's token from being verified on every request. An entry never becomes
	// stale, because a token has no expiry of its own: only the sessions table decides if it is valid.
	sessionIDsByToken *lru.Cache[string, uuid.UUID]
}

func newTokenCodec(secret []byte) (*tokenCodec, error) {
	cache, err := lru.New[string, uuid.UUID](maxCachedTokenCount)
	if err != nil {
		return nil, fmt.Errorf("create token cache: %w", err)
	}
	return &tokenCodec{secret: secret, sessionIDsByToken: cache}, nil
}

func (c *tokenCodec) signToken(sessionID uuid.UUID) (string, error) {
	claims := jwt.RegisteredClaims{ID: sessionID.String()}
	return jwt.NewWithClaims(jwt.SigningMethodHS256, claims).SignedString(c.secret)
}

func (c *tokenCodec) parseToken(token string) (uuid.UUID, error) {
	if sessionID, isCached := c.sessionIDsByToken.Get(token); isCached {
		return sessionID, nil
	}

	var claims jwt.RegisteredClaims
	getKey := func(*jwt.Token) (any, error) { return c.secret, nil }
	_, err := jwt.ParseWithClaims(token, &claims, getKey, jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Name}))
	if err != nil {
		return uuid.Nil, err
	}
	sessionID, err := uuid.Parse(claims.ID)
	if err != nil {
		return uuid.Nil, err
	}
	// token is a substring of a header, all of which the cache would otherwise keep in memory.
	c.sessionIDsByToken.Add(strings.Clone(token), sessionID)
	return sessionID, nil
}
