package rules

import (
	"fmt"
	"regexp"
	"sync"
	"time"
	_ "time/tzdata" // Release images need no zoneinfo directory.
)

// Zone is an IANA time zone that is encoded as its name.
type Zone struct{ *time.Location }

var (
	zonesByName sync.Map
	// time.LoadLocation also resolves file names such as "localtime" and "posix/UTC", which the
	// app's zone database lacks. Every segment of an IANA name starts with a capital letter.
	zoneNamePattern = regexp.MustCompile(`^[A-Z][\w+-]*(/[A-Z][\w+-]*)*$`)
)

// LoadZone returns the cached zone with the given IANA name.
func LoadZone(name string) (Zone, error) {
	if cached, ok := zonesByName.Load(name); ok {
		return cached.(Zone), nil
	}
	if name != "Local" && name != "Factory" && zoneNamePattern.MatchString(name) {
		if location, err := time.LoadLocation(name); err == nil {
			zonesByName.Store(name, Zone{location})
			return Zone{location}, nil
		}
	}
	return Zone{}, fmt.Errorf("timeZone %.64q is not an IANA time zone", name)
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
