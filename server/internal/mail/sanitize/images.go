package sanitize

import (
	"encoding/base64"
	"net/http"
	"slices"
	"strings"

	"golang.org/x/net/html"

	"dunlin/server/internal/mail/css"
	"dunlin/server/internal/mail/markup"
)

const (
	maxTrackerPixelSize = 3
	// maxRepetitionRatio bounds the bytes that repeated uses of an inline image add, relative to the HTML's size.
	maxRepetitionRatio = 8
)

// trackerPaths are the open-tracking endpoints of large senders, whose images often state no size.
var trackerPaths = []string{"/wf/open?", "/track/open", "/open.aspx?", "/open.php?", "/open.gif", "/pixel.gif", "/beacon/", "/trace/mail/"}

// inlineImages turns cid URLs into data URIs.
type inlineImages struct {
	contentByID         map[string][]byte
	isEmbedded          map[string]bool
	remainingRepeatSize int
}

func newInlineImages(source Source) *inlineImages {
	return &inlineImages{
		contentByID:         source.ImageByContentID,
		isEmbedded:          map[string]bool{},
		remainingRepeatSize: maxRepetitionRatio * len(source.HTML),
	}
}

// resolveSource returns the source of an img tag as a data URI or an https URL, or else "".
func (images *inlineImages) resolveSource(tag html.Token) string {
	source := strings.TrimSpace(markup.GetAttribute(tag, "src"))
	if contentID := markup.GetContentID(tag); contentID != "" {
		source = images.buildDataURI(contentID)
	}
	if data, isDataURI := strings.CutPrefix(source, "data:"); isDataURI && rasterDataPattern.MatchString(data) {
		return source
	}
	// The app loads nothing without TLS, so an http image is tried over https.
	if scheme, location, _ := strings.Cut(normalizeLink(source), "://"); scheme == "http" || scheme == "https" {
		return "https://" + location
	}
	return ""
}

// buildDataURI takes the media type from the content, since senders often declare application/octet-stream.
func (images *inlineImages) buildDataURI(contentID string) string {
	content := images.contentByID[contentID]
	if images.isEmbedded[contentID] {
		if len(content) > images.remainingRepeatSize {
			return ""
		}
		images.remainingRepeatSize -= len(content)
	}
	images.isEmbedded[contentID] = true
	return "data:" + getDataPrefix(content) + base64.StdEncoding.EncodeToString(content)
}

// CanEmbedImage reports whether content is in a format that a sanitized body may show.
func CanEmbedImage(content []byte) bool {
	return rasterDataPattern.MatchString(getDataPrefix(content))
}

func getDataPrefix(content []byte) string {
	return http.DetectContentType(content) + ";base64,"
}

func isRemote(imageURL string) bool {
	return strings.HasPrefix(imageURL, "https://")
}

func isTracker(tag html.Token, imageURL string, style css.Style) bool {
	if !isRemote(imageURL) {
		return false
	}
	isTiny := css.IsLengthAtMost(style.GetValue("width"), maxTrackerPixelSize) && css.IsLengthAtMost(style.GetValue("height"), maxTrackerPixelSize)
	// A media query can show a hidden image by its class.
	isAlwaysHidden := style.IsHidden() && markup.GetAttribute(tag, "class") == ""
	return isTiny || isAlwaysHidden || slices.ContainsFunc(trackerPaths, func(path string) bool { return strings.Contains(imageURL, path) })
}
