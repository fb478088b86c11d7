// Package photo validates, re-encodes and stores group photos.
package photo

import (
	"bytes"
	"context"
	"errors"
	"fmt"
	"image"
	"image/color"
	"net/http"
	"slices"

	"github.com/disintegration/imaging"
	_ "golang.org/x/image/webp" // Registers the WebP decoder.
)

// MaxUploadBytes is the size limit of an uploaded photo.
const MaxUploadBytes = 8 << 20

const (
	// Admits a 24-megapixel camera photo, which takes a few hundred megabytes to process.
	maxPixelCount        = 25_000_000
	maxConcurrentDecodes = 2

	maxOutputSide = 512
	jpegQuality   = 82
)

var (
	// ErrInvalid reports data that is not a complete JPEG, PNG or WebP image.
	ErrInvalid = errors.New("invalid photo")
	// ErrTooLarge reports too many bytes or pixels.
	ErrTooLarge = errors.New("photo too large")

	acceptedContentTypes = []string{"image/jpeg", "image/png", "image/webp"}
)

// Processor limits how many photos are decoded at once. Create one per process.
type Processor struct {
	semaphore chan struct{}
}

// NewProcessor returns a processor that is safe for concurrent use.
func NewProcessor() *Processor {
	return &Processor{semaphore: make(chan struct{}, maxConcurrentDecodes)}
}

// Normalize returns the centre square of data as a JPEG of at most 512 pixels a side, without
// metadata and with a JPEG's EXIF orientation applied. Its errors wrap ErrInvalid, ErrTooLarge,
// or the error of ctx if that ends before decoding starts.
func (p *Processor) Normalize(ctx context.Context, data []byte) ([]byte, error) {
	if err := validateHeader(data); err != nil {
		return nil, err
	}
	select {
	case p.semaphore <- struct{}{}:
		defer func() { <-p.semaphore }()
	case <-ctx.Done():
		return nil, fmt.Errorf("wait for a photo decoder: %w", ctx.Err())
	}

	decoded, err := imaging.Decode(bytes.NewReader(data), imaging.AutoOrientation(true))
	if err != nil {
		return nil, fmt.Errorf("%w: decode pixels: %w", ErrInvalid, err)
	}
	var encoded bytes.Buffer
	err = imaging.Encode(&encoded, createThumbnail(decoded), imaging.JPEG, imaging.JPEGQuality(jpegQuality))
	if err != nil {
		return nil, fmt.Errorf("encode photo as JPEG: %w", err)
	}
	return encoded.Bytes(), nil
}

func validateHeader(data []byte) error {
	if len(data) > MaxUploadBytes {
		return fmt.Errorf("%w: %d bytes exceed the limit of %d", ErrTooLarge, len(data), MaxUploadBytes)
	}
	if contentType := http.DetectContentType(data); !slices.Contains(acceptedContentTypes, contentType) {
		return fmt.Errorf("%w: content type is %q, expected one of %q", ErrInvalid, contentType, acceptedContentTypes)
	}
	header, _, err := image.DecodeConfig(bytes.NewReader(data))
	if err != nil {
		return fmt.Errorf("%w: decode header: %w", ErrInvalid, err)
	}
	pixelCount := int64(header.Width) * int64(header.Height)
	if pixelCount == 0 {
		return fmt.Errorf("%w: dimensions are %dx%d", ErrInvalid, header.Width, header.Height)
	}
	if pixelCount > maxPixelCount {
		return fmt.Errorf("%w: %dx%d pixels exceed the limit of %d",
			ErrTooLarge, header.Width, header.Height, maxPixelCount)
	}
	return nil
}

// createThumbnail crops before it resizes, so that an extreme aspect ratio allocates nothing large.
func createThumbnail(source image.Image) image.Image {
	cropSide := min(source.Bounds().Dx(), source.Bounds().Dy())
	side := min(cropSide, maxOutputSide)
	square := imaging.Resize(imaging.CropCenter(source, cropSide, cropSide), side, side, imaging.CatmullRom)
	// JPEG has no alpha channel, and transparent pixels would encode as black.
	return imaging.OverlayCenter(imaging.New(side, side, color.White), square, 1)
}
