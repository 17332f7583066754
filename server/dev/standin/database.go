// Package standin provides the local replacements for production's backing services, for the dev
// entry and the tests.
package standin

import (
	"cmp"
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"net/url"
	"os"
	"strings"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
)

const (
	defaultDatabaseURL  = "postgres://localhost:5432/dunlin_dev"
	undefinedDatabase   = "3D000"
	maintenanceDatabase = "postgres"
)

// GetDatabaseURL returns DATABASE_URL, or a localhost default that logs in as the current user.
func GetDatabaseURL() string {
	return cmp.Or(os.Getenv("DATABASE_URL"), defaultDatabaseURL)
}

// NewTemporaryDatabaseURL returns GetDatabaseURL with a random database name.
func NewTemporaryDatabaseURL() (string, error) {
	parsed, err := url.Parse(GetDatabaseURL())
	if err != nil {
		return "", errors.New("DATABASE_URL must have the form postgres://user:password@host:port/database")
	}
	parsed.Path = "/dunlin_test_" + strings.ToLower(rand.Text())
	return parsed.String(), nil
}

// CreateDatabase creates the database that databaseURL names, unless it exists.
func CreateDatabase(ctx context.Context, databaseURL string) error {
	connection, err := pgx.Connect(ctx, databaseURL)
	if err == nil {
		return connection.Close(ctx)
	}
	if pgError, ok := errors.AsType[*pgconn.PgError](err); !ok || pgError.Code != undefinedDatabase {
		return fmt.Errorf("cannot connect to PostgreSQL; start it or set DATABASE_URL: %s", strings.Join(strings.Fields(err.Error()), " "))
	}
	return executeMaintenanceStatement(ctx, databaseURL, "CREATE DATABASE %s ENCODING 'UTF8' TEMPLATE template0")
}

// DropDatabase drops the database that databaseURL names, closing its connections. It avoids
// WITH (FORCE), which fails for a role that is not a superuser while autovacuum is connected.
func DropDatabase(ctx context.Context, databaseURL string) error {
	if err := terminateOwnConnections(ctx, databaseURL); err != nil {
		return fmt.Errorf("close connections before DROP DATABASE: %w", err)
	}
	return executeMaintenanceStatement(ctx, databaseURL, "DROP DATABASE %s")
}

func terminateOwnConnections(ctx context.Context, databaseURL string) error {
	connection, err := pgx.Connect(ctx, databaseURL)
	if err != nil {
		return err
	}
	defer connection.Close(ctx)
	_, err = connection.Exec(ctx, `
		SELECT pg_terminate_backend(pid) FROM pg_stat_activity
		WHERE datname = current_database() AND usename = current_user AND pid <> pg_backend_pid()`)
	return err
}

func executeMaintenanceStatement(ctx context.Context, databaseURL, statementFormat string) error {
	config, err := pgx.ParseConfig(databaseURL)
	if err != nil {
		return fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	statement := fmt.Sprintf(statementFormat, pgx.Identifier{config.Database}.Sanitize())
	config.Database = maintenanceDatabase
	connection, err := pgx.ConnectConfig(ctx, config)
	if err != nil {
		return fmt.Errorf("connect to database %q on the server in DATABASE_URL: %w", maintenanceDatabase, err)
	}
	defer connection.Close(ctx)
	if _, err := connection.Exec(ctx, statement); err != nil {
		return fmt.Errorf("%s (the role in DATABASE_URL needs CREATEDB): %w", statement, err)
	}
	return nil
}
