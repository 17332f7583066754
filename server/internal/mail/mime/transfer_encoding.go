package mime

import (
	"bytes"
	"encoding/base64"
	"encoding/hex"
)

// decodeTransferEncoding is lenient where the standard library's decoders stop at the first error,
// which would lose the rest of the part.
func decodeTransferEncoding(content []byte, encoding string) []byte {
	switch encoding {
	case "base64":
		return decodeBase64(content)
	case "quoted-printable":
		return decodeQuotedPrintable(content)
	default:
		return content
	}
}

func decodeBase64(encoded []byte) []byte {
	decoded, err := base64.StdEncoding.AppendDecode(nil, encoded)
	if err == nil {
		return decoded
	}
	// RFC 2045 section 6.8 ignores other characters, and some encoders pad every line.
	decoded = decoded[:0]
	for chunk := range bytes.SplitSeq(encoded, []byte("=")) {
		// The only remaining error is a final character that holds less than one byte.
		decoded, _ = base64.RawStdEncoding.AppendDecode(decoded, bytes.Map(keepBase64Character, chunk))
	}
	return decoded
}

func keepBase64Character(character rune) rune {
	if 'a' <= character && character <= 'z' || 'A' <= character && character <= 'Z' ||
		'0' <= character && character <= '9' || character == '+' || character == '/' {
		return character
	}
	return -1
}

func decodeQuotedPrintable(encoded []byte) []byte {
	decoded := make([]byte, 0, len(encoded))
	for line := range bytes.Lines(encoded) {
		content := bytes.TrimRight(line, "\r\n")
		lineBreak := line[len(content):]
		if trimmed := bytes.TrimRight(content, " \t"); bytes.HasSuffix(trimmed, []byte("=")) {
			content, lineBreak = trimmed[:len(trimmed)-1], nil
		}
		decoded = append(appendUnescaped(decoded, content), lineBreak...)
	}
	return decoded
}

// appendUnescaped keeps an "=" that no two hexadecimal digits follow (RFC 2045 section 6.7).
func appendUnescaped(decoded, line []byte) []byte {
	for {
		literal, rest, hasEscape := bytes.Cut(line, []byte("="))
		decoded = append(decoded, literal...)
		if !hasEscape {
			return decoded
		}
		var octet [1]byte
		if byteCount, _ := hex.Decode(octet[:], rest[:min(len(rest), 2)]); byteCount == 1 {
			decoded, line = append(decoded, octet[0]), rest[2:]
		} else {
			decoded, line = append(decoded, '='), rest
		}
	}
}
