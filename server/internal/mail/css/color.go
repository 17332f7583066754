package css

import (
	"encoding/hex"
	"image/color"
	"strconv"
	"strings"
)

// maxImperceptibleDifference is the largest difference per channel, out of 255, that reads as one colour.
const maxImperceptibleDifference = 8

// IsTransparent reports whether the lower-case value is a colour that paints nothing.
func IsTransparent(value string) bool {
	parsed, isColor := parseColor(value)
	return isColor && parsed.A <= maxImperceptibleDifference
}

// IsSameColor reports whether a reader cannot tell two lower-case colour values apart.
func IsSameColor(firstValue, secondValue string) bool {
	first, isFirstColor := parseColor(firstValue)
	second, isSecondColor := parseColor(secondValue)
	if !isFirstColor || !isSecondColor {
		return firstValue == secondValue
	}
	return isClose(first.R, second.R) && isClose(first.G, second.G) && isClose(first.B, second.B) && isClose(first.A, second.A)
}

// GetBackground returns the background that the style paints, or "" when the one behind it shows.
func (style Style) GetBackground() string {
	value := style.GetValue("background", "background-color")
	switch firstWord, _, _ := strings.Cut(value, " "); {
	case firstWord == "none", firstWord == "inherit", firstWord == "initial", firstWord == "unset", IsTransparent(firstWord):
		return ""
	default:
		return value
	}
}

func isClose(first, second uint8) bool {
	return max(first, second)-min(first, second) <= maxImperceptibleDifference
}

func parseColor(value string) (color.NRGBA, bool) {
	switch {
	case value == "white", value == "window":
		return color.NRGBA{R: 255, G: 255, B: 255, A: 255}, true
	case value == "black", value == "windowtext":
		return color.NRGBA{A: 255}, true
	case value == "transparent":
		return color.NRGBA{}, true
	case strings.HasPrefix(value, "rgb"):
		return parseRGBFunction(value)
	default:
		return parseHexColor(strings.TrimPrefix(value, "#"))
	}
}

func parseHexColor(digits string) (color.NRGBA, bool) {
	if len(digits) == 3 {
		digits = string([]byte{digits[0], digits[0], digits[1], digits[1], digits[2], digits[2]})
	}
	if len(digits) == 6 {
		digits += "ff"
	}
	channels, err := hex.DecodeString(digits)
	if err != nil || len(channels) != 4 {
		return color.NRGBA{}, false
	}
	return color.NRGBA{R: channels[0], G: channels[1], B: channels[2], A: channels[3]}, true
}

func parseRGBFunction(value string) (color.NRGBA, bool) {
	arguments := strings.FieldsFunc(value, func(character rune) bool { return strings.ContainsRune("rgba(), /", character) })
	if len(arguments) != 3 && len(arguments) != 4 {
		return color.NRGBA{}, false
	}
	channels := [4]float64{3: 1}
	for index, argument := range arguments {
		number, err := strconv.ParseFloat(argument, 64)
		if err != nil {
			return color.NRGBA{}, false
		}
		channels[index] = max(0, min(number, 255))
	}
	return color.NRGBA{R: uint8(channels[0]), G: uint8(channels[1]), B: uint8(channels[2]), A: uint8(min(channels[3], 1) * 255)}, true
}
