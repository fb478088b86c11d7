// Package rules holds the pure journey rules: goals, the calendar and the replay of days.
// The app implements the same rules, and both sides run testdata/journey-vectors.json.
package rules

import (
	"database/sql/driver"
	"fmt"
	"time"
)

const secondsPerDay = 24 * 60 * 60

// Date is a calendar date, stored as the number of days since 1970-01-01.
type Date int

// DateOf returns the date of instant in instant's own location.
func DateOf(instant time.Time) Date {
	year, month, day := instant.Date()
	return Date(time.Date(year, month, day, 0, 0, 0, 0, time.UTC).Unix() / secondsPerDay)
}

func (d Date) toUTCMidnight() time.Time {
	return time.Unix(int64(d)*secondsPerDay, 0).UTC()
}

// String formats the date as YYYY-MM-DD.
func (d Date) String() string {
	return d.toUTCMidnight().Format(time.DateOnly)
}

// MarshalText implements encoding.TextMarshaler.
func (d Date) MarshalText() ([]byte, error) {
	return []byte(d.String()), nil
}

// UnmarshalText implements encoding.TextUnmarshaler.
func (d *Date) UnmarshalText(text []byte) error {
	midnight, err := time.Parse(time.DateOnly, string(text))
	if err != nil {
		return fmt.Errorf("date %q is not a valid YYYY-MM-DD date", text)
	}
	*d = DateOf(midnight)
	return nil
}

// Value implements driver.Valuer.
func (d Date) Value() (driver.Value, error) {
	return d.toUTCMidnight(), nil
}

// Scan implements sql.Scanner.
func (d *Date) Scan(source any) error {
	midnight, ok := source.(time.Time)
	if !ok {
		return fmt.Errorf("cannot scan %T into Date", source)
	}
	*d = DateOf(midnight)
	return nil
}
