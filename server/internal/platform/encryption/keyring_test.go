package encryption_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dunlin/server/internal/platform/encryption"
)

var oldKey, newKey = encryption.Key{1}, encryption.Key{2}

func newKeyring(t *testing.T, keys ...encryption.Key) *encryption.Keyring {
	keyring, err := encryption.NewKeyring(keys)
	require.NoError(t, err)
	return keyring
}

func TestFirstKeyEncrypts(t *testing.T) {
	ciphertext := newKeyring(t, newKey, oldKey).Encrypt([]byte("password"), []byte("row"))

	plaintext, needsRotation, err := newKeyring(t, newKey).Decrypt(ciphertext, []byte("row"))

	require.NoError(t, err)
	assert.Equal(t, "password", string(plaintext))
	assert.False(t, needsRotation)
}

func TestOlderKeyDecryptsAndRequestsRotation(t *testing.T) {
	ciphertext := newKeyring(t, oldKey).Encrypt([]byte("password"), []byte("row"))

	_, needsRotation, err := newKeyring(t, newKey, oldKey).Decrypt(ciphertext, []byte("row"))

	require.NoError(t, err)
	assert.True(t, needsRotation)
}

func TestCiphertextIsBoundToAssociatedData(t *testing.T) {
	keyring := newKeyring(t, newKey)

	_, _, err := keyring.Decrypt(keyring.Encrypt([]byte("password"), []byte("row")), []byte("other row"))

	assert.ErrorIs(t, err, encryption.ErrNoMatchingKey)
}
