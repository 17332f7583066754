package oauth

import (
	"fmt"
	"slices"

	"github.com/golang-jwt/jwt/v5"
	"golang.org/x/oauth2"

	"dunlin/server/internal/mail"
)

// personalAccountTenantID is the tenant of every Outlook.com, Hotmail and Live account.
const personalAccountTenantID = "9188040d-6c67-4c5b-b112-36a304b66dad"

type idTokenClaims struct {
	jwt.RegisteredClaims
	Email string `json:"email"`
	// The remaining claims are Microsoft's.
	PreferredUsername string `json:"preferred_username"`
	TenantID          string `json:"tid"`
	ObjectID          string `json:"oid"`
}

// parseIDToken verifies no signature, because the token came from the token endpoint over TLS
// (OpenID Connect Core section 3.1.3.7).
func parseIDToken(token *oauth2.Token) (idTokenClaims, error) {
	idToken, _ := token.Extra("id_token").(string)
	var claims idTokenClaims
	if _, _, err := jwt.NewParser().ParseUnverified(idToken, &claims); err != nil {
		return idTokenClaims{}, fmt.Errorf("parse id_token: %w", err)
	}
	return claims, nil
}

func (claims idTokenClaims) getStableSubject() string {
	if claims.ObjectID != "" {
		return claims.TenantID + ":" + claims.ObjectID
	}
	return claims.Subject
}

// listAddresses skips a claim that is absent or, as preferred_username can be, a phone number.
func (claims idTokenClaims) listAddresses() []string {
	var addresses []string
	for _, claim := range []string{claims.Email, claims.PreferredUsername} {
		if address, err := mail.NormalizeAddress(claim); err == nil {
			addresses = append(addresses, address)
		}
	}
	return slices.Compact(addresses)
}
