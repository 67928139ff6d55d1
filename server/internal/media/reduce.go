package media

import (
	"bytes"
	"errors"
	"image"
	"image/jpeg"

	"golang.org/x/image/draw"
)

const (
	// Twice the width of a card in the portal, for high-density screens.
	thumbnailWidth = 640

	// A small file can declare any size and any number of scans, which decide the memory and time
	// that decoding takes. The app's photos are at most 1600 pixels wide.
	maxDecodedPixels = 1600 * 3600
	maxDecodedScans  = 32
)

var (
	errNotReducible = errors.New("photo is already small, is corrupt or exceeds the decoding limits")

	startOfScanMarker = []byte{0xFF, 0xDA}
)

// reduceJPEG scales a photo down to thumbnailWidth, or returns errNotReducible.
func reduceJPEG(content []byte) ([]byte, error) {
	size, err := jpeg.DecodeConfig(bytes.NewReader(content))
	if err != nil || size.Width <= thumbnailWidth {
		return nil, errNotReducible
	}
	if size.Width*size.Height > maxDecodedPixels || bytes.Count(content, startOfScanMarker) > maxDecodedScans {
		return nil, errNotReducible
	}
	original, err := jpeg.Decode(bytes.NewReader(content))
	if err != nil {
		return nil, errNotReducible
	}

	reduced := image.NewRGBA(image.Rect(0, 0, thumbnailWidth, max(1, size.Height*thumbnailWidth/size.Width)))
	draw.ApproxBiLinear.Scale(reduced, reduced.Bounds(), original, original.Bounds(), draw.Src, nil)
	var encoded bytes.Buffer
	err = jpeg.Encode(&encoded, reduced, nil)
	return encoded.Bytes(), err
}
