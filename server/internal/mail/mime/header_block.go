package mime

import (
	"bufio"
	"bytes"
	"net/textproto"
	"slices"
	"strings"

	"github.com/jhillyerd/enmime/v2"
)

const (
	maxHeaderSize = 128_000
	maxFieldSize  = 32_000
)

// essentialFields are what remains of a header over maxHeaderSize.
var essentialFields = []string{
	"from", "to", "cc", "reply-to", "subject", "date", "message-id", "in-reply-to", "references",
	"content-type", "content-transfer-encoding", "content-disposition", "auto-submitted", "list-id", "list-unsubscribe",
}

// splitHeader returns the header, of bounded size and with its closing blank line, and the body.
func splitHeader(raw []byte) (header, body []byte) {
	// Classic Mac OS ends lines with CR alone. An IMAP server may add one final CRLF to such a message.
	if !bytes.Contains(bytes.TrimSuffix(raw, []byte("\r\n")), []byte("\n")) {
		raw = bytes.ReplaceAll(raw, []byte("\r"), []byte("\n"))
	}
	headerSize := 0
	for line := range bytes.Lines(raw) {
		headerSize += len(line)
		if len(bytes.TrimRight(line, "\r\n")) == 0 {
			break
		}
	}
	header, body = raw[:headerSize], raw[headerSize:]
	if len(header) > maxHeaderSize {
		header = reduceHeader(header)
	}
	return bytes.TrimPrefix(header, []byte(byteOrderMark)), body
}

// reduceHeader keeps the first maxFieldSize bytes of the first occurrence of each essential field.
func reduceHeader(header []byte) []byte {
	var reduced []byte
	missingFields := slices.Clone(essentialFields)
	remainingSize := 0
	for line := range bytes.Lines(header) {
		if line[0] != ' ' && line[0] != '\t' {
			name, _, _ := bytes.Cut(line, []byte(":"))
			remainingSize = 0
			if index := slices.Index(missingFields, strings.ToLower(string(name))); index >= 0 {
				missingFields = slices.Delete(missingFields, index, index+1)
				remainingSize = maxFieldSize
			}
		}
		if remainingSize > 0 {
			reduced = append(reduced, bytes.TrimRight(line[:min(len(line), remainingSize)], "\r\n")...)
			reduced = append(reduced, "\r\n"...)
			remainingSize -= len(line)
		}
	}
	return append(reduced, "\r\n"...)
}

// readHeader returns the fields that precede the first one that enmime cannot repair.
func readHeader(header []byte) textproto.MIMEHeader {
	fields, _ := enmime.ReadHeader(bufio.NewReaderSize(bytes.NewReader(header), len(header)), discardedErrors{})
	return fields
}

// discardedErrors is an enmime.ErrorCollector for repairs that need no action.
type discardedErrors struct{}

func (discardedErrors) AddError(string, string, ...any)   {}
func (discardedErrors) AddWarning(string, string, ...any) {}
