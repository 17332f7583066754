// Package auth signs users in with emailed codes and keeps their sessions.
package auth

import (
	"crypto/hmac"
	"crypto/rand"
	"crypto/sha256"
	"fmt"
	"math/big"

	"dunlin/server/internal/platform"
	"dunlin/server/internal/systemmail"
)

// CodeGenerator returns the 6-digit code to send to an address.
type CodeGenerator func(address string) string

// GenerateRandomCode is production's CodeGenerator.
func GenerateRandomCode(string) string {
	// rand.Reader never returns an error.
	number, _ := rand.Int(rand.Reader, big.NewInt(1_000_000))
	return fmt.Sprintf("%06d", number)
}

// Service implements sign-in, sign-out and token checks.
type Service struct {
	platform.Infrastructure
	secret       []byte
	emails       *systemmail.Sender
	generateCode CodeGenerator
}

// NewService signs tokens and hashes codes with secret.
func NewService(infrastructure platform.Infrastructure, secret string, emails *systemmail.Sender, generateCode CodeGenerator) *Service {
	return &Service{Infrastructure: infrastructure, secret: []byte(secret), emails: emails, generateCode: generateCode}
}

// computeHash is keyed, so a copy of the database reveals neither addresses nor codes.
func (service *Service) computeHash(purpose, value string) []byte {
	hash := hmac.New(sha256.New, service.secret)
	hash.Write([]byte(purpose + "\x00" + value))
	return hash.Sum(nil)
}
