package input

import (
	"crypto/rand"
	"math/big"
	"regexp"
	"strings"
	"unicode"
)

// shareAlphabet omits 0, O, 1, I and L, which are easily confused.
const shareAlphabet = "23456789ABCDEFGHJKMNPQRSTUVWXYZ"

var inviteLinkPattern = regexp.MustCompile(`(?i)invite/(?:friend|group)/([a-z0-9]+)`)

// GenerateSignInCode returns 6 random digits.
func GenerateSignInCode() string { return generateCode("0123456789", 6) }

// GenerateFriendCode returns 6 random characters.
func GenerateFriendCode() string { return generateCode(shareAlphabet, 6) }

// GenerateInviteCode returns 8 random characters.
func GenerateInviteCode() string { return generateCode(shareAlphabet, 8) }

func generateCode(alphabet string, length int) string {
	code := make([]byte, length)
	for index := range code {
		// rand.Reader never returns an error.
		position, _ := rand.Int(rand.Reader, big.NewInt(int64(len(alphabet))))
		code[index] = alphabet[position.Int64()]
	}
	return string(code)
}

// NormalizeCode extracts the code from an invite link, converts Arabic-Indic and Persian digits,
// upper-cases letters and drops separators.
func NormalizeCode(typed string) string {
	if match := inviteLinkPattern.FindStringSubmatch(typed); match != nil {
		typed = match[1]
	}
	return strings.Map(func(character rune) rune {
		switch {
		case character >= '٠' && character <= '٩':
			return '0' + character - '٠'
		case character >= '۰' && character <= '۹':
			return '0' + character - '۰'
		case unicode.IsLetter(character) || unicode.IsDigit(character):
			return unicode.ToUpper(character)
		default:
			return -1
		}
	}, typed)
}
