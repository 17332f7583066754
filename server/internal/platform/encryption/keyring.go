// Package encryption encrypts secrets at rest with AES-256-GCM and supports key rotation.
package encryption

import (
	"crypto/aes"
	"crypto/cipher"
	"encoding/base64"
	"errors"
	"fmt"
	"strings"
)

// ErrNoMatchingKey reports a ciphertext that no key of the keyring authenticates.
var ErrNoMatchingKey = errors.New("no key in ENCRYPTION_KEYS decrypts the ciphertext")

// Key is an AES-256 key.
type Key [32]byte

// UnmarshalText decodes a base64 key.
func (key *Key) UnmarshalText(text []byte) error {
	decoded, err := base64.StdEncoding.DecodeString(strings.TrimSpace(string(text)))
	if err != nil || len(decoded) != len(key) {
		return fmt.Errorf("each key must be %d bytes in base64", len(key))
	}
	copy(key[:], decoded)
	return nil
}

// Keyring encrypts with its first key and decrypts with any of them.
type Keyring struct {
	ciphers []cipher.AEAD
}

// NewKeyring requires at least one key.
func NewKeyring(keys []Key) (*Keyring, error) {
	if len(keys) == 0 {
		return nil, errors.New("create keyring: keys is empty")
	}
	keyring := &Keyring{}
	for index, key := range keys {
		block, err := aes.NewCipher(key[:])
		if err != nil {
			return nil, fmt.Errorf("create AES cipher for key %d: %w", index, err)
		}
		aead, err := cipher.NewGCMWithRandomNonce(block)
		if err != nil {
			return nil, fmt.Errorf("create GCM cipher for key %d: %w", index, err)
		}
		keyring.ciphers = append(keyring.ciphers, aead)
	}
	return keyring, nil
}

// Encrypt binds the ciphertext to associatedData, such as the ID of the row that stores it.
func (keyring *Keyring) Encrypt(plaintext, associatedData []byte) []byte {
	return keyring.ciphers[0].Seal(nil, nil, plaintext, associatedData)
}

// Decrypt also reports whether an older key was needed, in which case the caller encrypts again.
func (keyring *Keyring) Decrypt(ciphertext, associatedData []byte) (plaintext []byte, needsRotation bool, err error) {
	for index, aead := range keyring.ciphers {
		if plaintext, err := aead.Open(nil, nil, ciphertext, associatedData); err == nil {
			return plaintext, index > 0, nil
		}
	}
	return nil, false, ErrNoMatchingKey
}
