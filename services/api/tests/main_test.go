// Package tests drives the real HTTP app against PostgreSQL and Redis, and validates every response
// against openapi.yaml.
package tests

import (
	"context"
	"errors"
	"fmt"
	"net/url"
	"os"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/getkin/kin-openapi/routers/legacy"

	"sahar/api"
	"sahar/api/dev/devdb"
	"sahar/api/internal/database"
)

// databaseCount bounds the tests that run at once. Each has exclusive use of one database.
const databaseCount = 3

var (
	idleDatabaseURLs = make(chan string, databaseCount)
	document         *openapi3.T
	documentRouter   routers.Router
)

func TestMain(m *testing.M) {
	if err := runTests(context.Background(), m); err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func runTests(ctx context.Context, m *testing.M) (err error) {
	openapi3filter.RegisterBodyDecoder("image/jpeg", openapi3filter.FileBodyDecoder)
	if document, err = openapi3.NewLoader().LoadFromData(api.OpenAPI); err != nil {
		return err
	}
	if documentRouter, err = legacy.NewRouter(document); err != nil {
		return err
	}
	addresses, err := devdb.LoadAddresses("../../../.env")
	if err != nil {
		return err
	}
	serverURL, err := url.Parse(addresses.DatabaseURL)
	if err != nil {
		return err
	}
	for index := range databaseCount {
		serverURL.Path = fmt.Sprintf("/sahar_test_%d_%d", os.Getpid(), index)
		databaseURL := serverURL.String()
		db, openErr := devdb.Open(ctx, database.Config{URL: databaseURL, MaxConnections: 2})
		if openErr != nil {
			return openErr
		}
		defer func() { err = errors.Join(err, devdb.Drop(ctx, databaseURL)) }()
		if err := db.Pool.Close(); err != nil {
			return err
		}
		idleDatabaseURLs <- databaseURL
	}
	m.Run()
	return nil
}
