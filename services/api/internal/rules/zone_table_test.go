package rules

import (
	"strconv"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestEveryZoneChangesOffsetAtTheTablesTransitions(t *testing.T) {
	for line := range strings.Lines(zoneTable) {
		if strings.HasPrefix(line, "#") {
			continue
		}
		fields := strings.Fields(line)
		for name := range strings.SplitSeq(fields[0], ",") {
			zone, err := LoadZone(name)
			require.NoError(t, err)
			formatOffset := func(unixTime int64) string {
				_, offset := time.Unix(unixTime, 0).In(zone.Location).Zone()
				return strconv.Itoa(offset)
			}
			require.Equal(t, fields[1], formatOffset(0), name)
			for index := 2; index < len(fields); index += 2 {
				transition, err := strconv.ParseInt(fields[index], 10, 64)
				require.NoError(t, err)
				actual := []string{formatOffset(transition - 1), formatOffset(transition)}
				require.Equal(t, []string{fields[index-1], fields[index+1]}, actual, "%s at %d", name, transition)
			}
		}
	}
}

// In tzdata 2025c, which Go 1.26 embeds, each of these dates ends an hour away.
func TestDatesEndByTheAppsZoneDataWhateverTheHostHas(t *testing.T) {
	date := DateOf(time.Date(2027, time.January, 15, 0, 0, 0, 0, time.UTC))
	for name, expected := range map[string]string{
		"America/Vancouver": "2027-01-16T07:00:00Z",
		"Africa/Casablanca": "2027-01-16T00:00:00Z",
	} {
		zone, err := LoadZone(name)
		require.NoError(t, err)
		assert.Equal(t, expected, Calendar{InitialZone: zone}.GetDayEnd(date).Format(time.RFC3339), name)
	}
}
