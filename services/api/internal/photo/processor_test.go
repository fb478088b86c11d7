package photo

import (
	"bytes"
	"context"
	"encoding/binary"
	"hash/crc32"
	"image"
	"image/color"
	"image/jpeg"
	"slices"
	"testing"

	"github.com/disintegration/imaging"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

const (
	// An APP1 segment whose only tag is Orientation = 6 (rotate 90 degrees clockwise).
	exifSegment = "\xff\xe1\x00\x22Exif\x00\x00MM\x00\x2a\x00\x00\x00\x08" +
		"\x00\x01\x01\x12\x00\x03\x00\x00\x00\x01\x00\x06\x00\x00\x00\x00\x00\x00"
	// A lossless WebP of one transparent pixel.
	onePixelWebP = "RIFF\x1a\x00\x00\x00WEBPVP8L\x0d\x00\x00\x00\x2f\x00\x00\x00\x10\x07\x10\x11\x11\x88\x88\xfe\x07\x00"
)

func encodeImage(t *testing.T, source image.Image, format imaging.Format) []byte {
	t.Helper()
	var encoded bytes.Buffer
	require.NoError(t, imaging.Encode(&encoded, source, format))
	return encoded.Bytes()
}

func encodeBlankImage(t *testing.T, width, height int, format imaging.Format) []byte {
	t.Helper()
	return encodeImage(t, imaging.New(width, height, color.Black), format)
}

// encodeRotatedJPEG returns a square whose left half is white as stored, and whose top half is
// white once the orientation is applied.
func encodeRotatedJPEG(t *testing.T) []byte {
	t.Helper()
	source := imaging.Paste(imaging.New(64, 64, color.Black), imaging.New(32, 64, color.White), image.Point{})
	encoded := encodeImage(t, source, imaging.JPEG)
	return slices.Concat(encoded[:2], []byte(exifSegment), encoded[2:])
}

func normalizeAndDecode(t *testing.T, data []byte) image.Image {
	t.Helper()
	normalized, err := NewProcessor().Normalize(t.Context(), data)
	require.NoError(t, err)
	decoded, err := jpeg.Decode(bytes.NewReader(normalized))
	require.NoError(t, err)
	return decoded
}

func isWhite(pixel color.Color) bool {
	return color.GrayModel.Convert(pixel).(color.Gray).Y > 240
}

func TestNormalizeReturnsSquareJPEG(t *testing.T) {
	for name, testCase := range map[string]struct {
		data         []byte
		expectedSide int
	}{
		"large JPEG is reduced":     {encodeBlankImage(t, 1200, 800, imaging.JPEG), 512},
		"small PNG is not enlarged": {encodeBlankImage(t, 60, 90, imaging.PNG), 60},
		"extreme aspect ratio":      {encodeBlankImage(t, 1, 100_000, imaging.PNG), 1},
		"WebP":                      {[]byte(onePixelWebP), 1},
	} {
		t.Run(name, func(t *testing.T) {
			expected := image.Pt(testCase.expectedSide, testCase.expectedSide)
			assert.Equal(t, expected, normalizeAndDecode(t, testCase.data).Bounds().Size())
		})
	}
}

func TestNormalizeAppliesEXIFOrientation(t *testing.T) {
	decoded := normalizeAndDecode(t, encodeRotatedJPEG(t))

	assert.True(t, isWhite(decoded.At(56, 8)), "top right")
	assert.False(t, isWhite(decoded.At(8, 56)), "bottom left")
}

func TestNormalizeRemovesMetadata(t *testing.T) {
	normalized, err := NewProcessor().Normalize(t.Context(), encodeRotatedJPEG(t))

	require.NoError(t, err)
	assert.NotContains(t, string(normalized), "Exif")
}

func TestNormalizeFlattensTransparencyToWhite(t *testing.T) {
	data := encodeImage(t, imaging.New(16, 16, color.Transparent), imaging.PNG)

	assert.True(t, isWhite(normalizeAndDecode(t, data).At(8, 8)))
}

func TestNormalizeRejectsInvalidData(t *testing.T) {
	completePNG := encodeBlankImage(t, 200, 200, imaging.PNG)
	for name, data := range map[string][]byte{
		"empty":            nil,
		"SVG":              []byte("<svg></svg>"),
		"GIF":              encodeBlankImage(t, 8, 8, imaging.GIF),
		"TIFF":             encodeBlankImage(t, 8, 8, imaging.TIFF),
		"truncated header": completePNG[:12],
		"truncated pixels": completePNG[:len(completePNG)/2],
	} {
		t.Run(name, func(t *testing.T) {
			_, err := NewProcessor().Normalize(t.Context(), data)
			assert.ErrorIs(t, err, ErrInvalid)
		})
	}
}

func TestNormalizeRejectsTooManyBytes(t *testing.T) {
	_, err := NewProcessor().Normalize(t.Context(), make([]byte, MaxUploadBytes+1))

	assert.ErrorIs(t, err, ErrTooLarge)
}

func TestNormalizeRejectsPixelCountFromHeader(t *testing.T) {
	data := encodeBlankImage(t, 1, 1, imaging.PNG)
	// The IHDR chunk's width, height and CRC.
	binary.BigEndian.PutUint32(data[16:], 6000)
	binary.BigEndian.PutUint32(data[20:], 6000)
	binary.BigEndian.PutUint32(data[29:], crc32.ChecksumIEEE(data[12:29]))

	_, err := NewProcessor().Normalize(t.Context(), data)

	assert.ErrorIs(t, err, ErrTooLarge)
}

func TestNormalizeWaitsForDecoderUntilContextEnds(t *testing.T) {
	processor := NewProcessor()
	for range maxConcurrentDecodes {
		processor.semaphore <- struct{}{}
	}
	ctx, cancel := context.WithCancel(t.Context())
	cancel()

	_, err := processor.Normalize(ctx, []byte(onePixelWebP))

	assert.ErrorIs(t, err, context.Canceled)
}
