package ingest

import (
	"context"
	"database/sql"
	"fmt"
	"reflect"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/stdlib"
	"gorm.io/gorm"
)

// runTransaction is gorm's Transaction, but also passes the transaction's connection, which COPY needs.
func runTransaction(ctx context.Context, db *gorm.DB, work func(tx *gorm.DB, connection *sql.Conn) error) error {
	return db.WithContext(ctx).Connection(func(session *gorm.DB) error {
		connection := session.Statement.ConnPool.(*sql.Conn)
		return session.WithContext(ctx).Transaction(func(tx *gorm.DB) error { return work(tx, connection) })
	})
}

// copyRows writes rows in the update's transaction, without their associations. COPY streams them,
// whereas a multi-row INSERT allocates about ten times their size.
func copyRows[Row any](update *mailboxUpdate, rows []*Row) error {
	if len(rows) == 0 {
		return nil
	}
	statement := gorm.Statement{DB: update.tx}
	if err := statement.Parse(rows[0]); err != nil {
		return fmt.Errorf("parse schema of %T: %w", rows[0], err)
	}
	ctx, schema := update.tx.Statement.Context, statement.Schema
	source := pgx.CopyFromSlice(len(rows), func(rowIndex int) ([]any, error) {
		values := make([]any, len(schema.DBNames))
		for columnIndex, column := range schema.DBNames {
			values[columnIndex], _ = schema.FieldsByDBName[column].ValueOf(ctx, reflect.ValueOf(rows[rowIndex]))
		}
		return values, nil
	})
	err := update.connection.Raw(func(driverConnection any) error {
		_, err := driverConnection.(*stdlib.Conn).Conn().CopyFrom(ctx, pgx.Identifier{schema.Table}, schema.DBNames, source)
		return err
	})
	if err != nil {
		return fmt.Errorf("copy %d rows to %s: %w", len(rows), schema.Table, err)
	}
	return nil
}
