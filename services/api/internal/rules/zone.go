package rules

import (
	"fmt"
	"time"
)

// Zone is an IANA time zone that is encoded as its name.
type Zone struct{ *time.Location }

// LoadZone returns the zone with the given IANA name, from the embedded table.
func LoadZone(name string) (Zone, error) {
	location, isKnown := locationsByName[name]
	if !isKnown {
		return Zone{}, fmt.Errorf("timeZone %.64q is not an IANA time zone", name)
	}
	return Zone{location}, nil
}

// MarshalText implements encoding.TextMarshaler.
func (z Zone) MarshalText() ([]byte, error) {
	return []byte(z.String()), nil
}

// UnmarshalText implements encoding.TextUnmarshaler.
func (z *Zone) UnmarshalText(name []byte) (err error) {
	*z, err = LoadZone(string(name))
	return err
}

// Scan implements sql.Scanner.
func (z *Zone) Scan(source any) (err error) {
	name, ok := source.(string)
	if !ok {
		return fmt.Errorf("cannot scan %T into Zone", source)
	}
	*z, err = LoadZone(name)
	return err
}

// findDateStart returns the first instant of date. An offset transition can remove or repeat 00:00,
// so the offsets of the previous and the next day each give a candidate.
func (z Zone) findDateStart(date Date) time.Time {
	_, offsetBefore := (date - 1).toUTCMidnight().In(z.Location).Zone()
	_, offsetAfter := (date + 1).toUTCMidnight().In(z.Location).Zone()
	midnight := date.toUTCMidnight()
	earlier := midnight.Add(-time.Duration(max(offsetBefore, offsetAfter)) * time.Second)
	if DateOf(earlier.In(z.Location)) >= date {
		return earlier
	}
	return midnight.Add(-time.Duration(min(offsetBefore, offsetAfter)) * time.Second)
}
