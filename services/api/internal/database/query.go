package database

import (
	"encoding/json"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

// Params holds the values of a statement's @name placeholders.
type Params = map[string]any

// JSON binds Data as one JSON parameter. GORM expands a plain slice into one placeholder per
// element, which would prepare a new statement for every length.
type JSON struct{ Data any }

// MarshalJSON implements json.Marshaler, which pgx uses for a json or jsonb parameter.
func (j JSON) MarshalJSON() ([]byte, error) {
	return json.Marshal(j.Data)
}

// Scan implements sql.Scanner for a Data that is a pointer. NULL leaves it unchanged.
func (j JSON) Scan(source any) error {
	switch source := source.(type) {
	case nil:
		return nil
	case []byte:
		return json.Unmarshal(source, j.Data)
	default:
		return fmt.Errorf("cannot scan %T as JSON", source)
	}
}

// ScanRows is QueryRows without GORM's reflection, for the queries where a profile shows its cost.
// listFields returns a pointer for each column, in the order of the query.
func ScanRows[Row any](db *gorm.DB, listFields func(*Row) []any, query string, arguments ...any) (scanned []Row, err error) {
	rows, err := db.Raw(query, arguments...).Rows()
	if err != nil {
		return nil, err
	}
	defer func() { err = errors.Join(err, rows.Close()) }()
	var row, emptyRow Row
	fields := listFields(&row)
	for rows.Next() {
		row = emptyRow
		if err := rows.Scan(fields...); err != nil {
			return nil, err
		}
		scanned = append(scanned, row)
	}
	return scanned, rows.Err()
}

// QueryRows returns the rows of query. The slice is never nil, so it encodes as a JSON array.
func QueryRows[Row any](db *gorm.DB, query string, arguments ...any) ([]Row, error) {
	rows := []Row{}
	err := db.Raw(query, arguments...).Find(&rows).Error
	return rows, err
}

// QueryRow returns the first row of query and whether there is one.
func QueryRow[Row any](db *gorm.DB, query string, arguments ...any) (Row, bool, error) {
	var row Row
	result := db.Raw(query, arguments...).Find(&row)
	return row, result.RowsAffected > 0, result.Error
}

// QueryValue returns the only column of a query that always has exactly one row.
func QueryValue[Value any](db *gorm.DB, query string, arguments ...any) (Value, error) {
	value, _, err := QueryRow[Value](db, query, arguments...)
	return value, err
}

// LockUsers serializes the transactions that check a per-user limit. It locks in id order, and a
// transaction locks users before groups, so that no two of them deadlock.
func LockUsers(tx *gorm.DB, userIDs ...uuid.UUID) error {
	return tx.Exec(`SELECT FROM users WHERE id IN ? ORDER BY id FOR NO KEY UPDATE`, userIDs).Error
}

// LockKey serializes the transactions that use the same key, for a row that may not exist yet.
func LockKey(tx *gorm.DB, key string) error {
	return tx.Exec(`SELECT pg_advisory_xact_lock(hashtextextended(?, 0))`, key).Error
}
