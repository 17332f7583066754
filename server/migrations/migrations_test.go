package migrations_test

import (
	"database/sql"
	"testing"
	"time"

	"github.com/pressly/goose/v3"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/driver/postgres"
	"gorm.io/gorm"

	"dunlin/server/internal/model"
	"dunlin/server/migrations"
	"dunlin/server/test/testinfra"
)

// openAtVersion returns a database with the schema of version, and the function that migrates it fully.
func openAtVersion(t *testing.T, version int64) (db *gorm.DB, migrateFully func()) {
	t.Helper()
	pool, err := sql.Open("pgx", testinfra.CreateDatabase(t))
	require.NoError(t, err)
	t.Cleanup(func() { _ = pool.Close() })
	provider, err := goose.NewProvider(goose.DialectPostgres, pool, migrations.Files)
	require.NoError(t, err)
	_, err = provider.UpTo(t.Context(), version)
	require.NoError(t, err)
	db, err = gorm.Open(postgres.New(postgres.Config{Conn: pool}))
	require.NoError(t, err)

	return db, func() {
		_, err := provider.Up(t.Context())
		require.NoError(t, err)
	}
}

func TestListOrderMigrationDerivesItsColumnsFromStoredMail(t *testing.T) {
	db, migrateFully := openAtVersion(t, 12)
	user := model.User{ID: model.NewID()}
	mailbox := model.Mailbox{ID: model.NewID(), Owner: model.Owner{OwnerUserID: &user.ID}}
	sentAt := time.Date(2027, time.January, 4, 9, 0, 0, 0, time.UTC)
	thread := model.Thread{ID: model.NewID(), MailboxID: mailbox.ID, LastMessageID: model.NewID(), LastMessageAt: sentAt}
	message := model.Message{ID: thread.LastMessageID, ThreadID: thread.ID, ContentHash: []byte{1}, Direction: model.DirectionOut}
	for _, row := range []any{&user, &mailbox, &thread, &message} {
		require.NoError(t, db.Omit("is_last_message_outgoing", "returned_at").Create(row).Error)
	}

	migrateFully()

	require.NoError(t, db.Take(&thread).Error)
	assert.True(t, thread.IsLastMessageOutgoing)
	assert.Equal(t, sentAt, thread.ListedAt.UTC())
}
