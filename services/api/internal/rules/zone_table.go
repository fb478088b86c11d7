package rules

import (
	_ "embed"
	"encoding/binary"
	"fmt"
	"slices"
	"strconv"
	"strings"
	"time"
)

//go:generate node ../../../../scripts/generateServerZones.mjs

// zoneTable is generated from the app's zone data. time.LoadLocation would read the host's zoneinfo
// or Go's copy, and either can end a date an hour away from the phone.
//
//go:embed zones.gen.txt
var zoneTable string

var locationsByName = mustParseZoneTable(zoneTable)

func mustParseZoneTable(table string) map[string]*time.Location {
	locations := map[string]*time.Location{}
	for line := range strings.Lines(table) {
		if strings.HasPrefix(line, "#") {
			continue
		}
		fields := strings.Fields(line)
		tzif, err := encodeTZif(fields[1:])
		for name := range strings.SplitSeq(fields[0], ",") {
			if err == nil {
				locations[name], err = time.LoadLocationFromTZData(name, tzif)
			}
		}
		if err != nil {
			panic(fmt.Errorf("zones.gen.txt, zone %.40s: %w", fields[0], err))
		}
	}
	return locations
}

// encodeTZif converts alternating offsets and transition times to the format of RFC 8536, version 2,
// which is the only way to construct a time.Location with transitions.
//
//nolint:gosec // TZif stores signed values in two's complement, and a zone has under 256 offsets.
func encodeTZif(fields []string) ([]byte, error) {
	var transitionTimes, offsetIndexes, offsets []byte
	for index, field := range fields {
		value, err := strconv.ParseInt(field, 10, 64)
		if err != nil {
			return nil, err
		}
		if index%2 == 0 {
			// The trailing zeros are the daylight-saving flag and the abbreviation's index.
			offsets = append(binary.BigEndian.AppendUint32(offsets, uint32(value)), 0, 0)
		} else {
			transitionTimes = binary.BigEndian.AppendUint64(transitionTimes, uint64(value))
			offsetIndexes = append(offsetIndexes, byte(index/2+1))
		}
	}
	transitionCount := uint32(len(offsetIndexes))
	// The version 1 block is empty, and the only abbreviation is the empty string.
	tzif := appendTZifHeader(appendTZifHeader(nil, 0, 0, 0), transitionCount, transitionCount+1, 1)
	return append(slices.Concat(tzif, transitionTimes, offsetIndexes, offsets), 0), nil
}

func appendTZifHeader(tzif []byte, transitionCount, offsetCount, abbreviationBytes uint32) []byte {
	// 15 reserved bytes and three unused 4-byte counts.
	const zeroByteCount = 15 + 3*4
	tzif = append(append(tzif, "TZif2"...), make([]byte, zeroByteCount)...)
	for _, count := range []uint32{transitionCount, offsetCount, abbreviationBytes} {
		tzif = binary.BigEndian.AppendUint32(tzif, count)
	}
	return tzif
}
