package account

import (
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"math/big"
	"slices"
	"time"

	"github.com/nyaruka/phonenumbers"
	"gorm.io/gorm/clause"

	"jianlin/server/api"
	"jianlin/server/internal/integrations/sms"
	"jianlin/server/internal/modules/policy"
	"jianlin/server/internal/platform/apierror"
	"jianlin/server/internal/platform/phone"
	"jianlin/server/internal/platform/ratelimit"
)

const (
	codeDigitCount = 6
	codeLifetime   = 5 * time.Minute
	smsTimeout     = 8 * time.Second
	day            = 24 * time.Hour
)

// The limits per phone number. Attempts belong to the number and not to a code, so a resend does not reset them.
var (
	codeResendLimit  = ratelimit.Rule{Name: "sms_resend", Limit: 1, Window: time.Minute, ErrorCode: "sms_resend_too_soon"}
	codeDailyLimit   = ratelimit.Rule{Name: "sms_number", Limit: 10, Window: day, ErrorCode: "sms_daily_limit"}
	codeAttemptLimit = ratelimit.Rule{Name: "sms_attempt", Limit: 5, Window: time.Hour, ErrorCode: "sms_code_locked"}
)

// ListSMSRegions returns the regions that can receive a code, or none without a gateway.
func (s *Service) ListSMSRegions() []string {
	if s.settings.SMSSender == nil {
		return []string{}
	}
	return s.settings.SMSRegions
}

// SendSMSCode sends a new code to the number, which invalidates its previous code.
func (s *Service) SendSMSCode(ctx context.Context, phoneInput string) error {
	if s.settings.SMSSender == nil {
		return apierror.Unavailable("sms_unavailable", "SMS_GATEWAY_URL is not configured")
	}
	number, err := s.parseRecipient(phoneInput)
	if err != nil {
		return err
	}
	totalLimit := ratelimit.Rule{Name: "sms_total", Limit: s.settings.SMSDailyLimit, Window: day, ErrorCode: "sms_daily_limit"}
	err = s.limiter.ConsumeAll(ctx,
		ratelimit.Counter{Rule: codeResendLimit, Subject: number},
		ratelimit.Counter{Rule: codeDailyLimit, Subject: number},
		s.buildAddressCounter(ctx, "sms_address"),
		ratelimit.Counter{Rule: totalLimit},
	)
	if err != nil {
		return err
	}

	code := generateDigits(codeDigitCount)
	row := smsCode{Phone: number, CodeHash: s.hashCode(number, code), ExpiresAt: s.now().Add(codeLifetime)}
	if err := s.db.WithContext(ctx).Clauses(clause.OnConflict{UpdateAll: true}).Create(&row).Error; err != nil {
		return err
	}

	sendCtx, cancel := context.WithTimeout(ctx, smsTimeout)
	defer cancel()
	text := fmt.Sprintf("【柬邻】验证码 %s，%.0f 分钟内有效。请勿告诉任何人，包括自称客服的人。", code, codeLifetime.Minutes())
	if err := s.settings.SMSSender.Send(sendCtx, sms.Message{To: number, Text: text, Code: code}); err != nil {
		// The cause is formatted and not wrapped, so that a gateway timeout is not reported as the request's own.
		refusal := fmt.Errorf("%w: %s", apierror.Unavailable("sms_unavailable", "the SMS gateway failed"), err.Error())
		return errors.Join(refusal, s.limiter.Reset(ctx, codeResendLimit, number))
	}
	return nil
}

// VerifySMSCode spends the code and returns the number in E.164 form.
func (s *Service) VerifySMSCode(ctx context.Context, phoneInput, code string) (string, error) {
	number, err := normalizePhone(phoneInput)
	if err != nil {
		return "", err
	}
	if err := s.limiter.Consume(ctx, codeAttemptLimit, number); err != nil {
		return "", err
	}

	result := s.db.WithContext(ctx).
		Delete(&smsCode{}, "phone = ? AND code_hash = ? AND expires_at > ?", number, s.hashCode(number, code), s.now())
	if result.Error != nil {
		return "", result.Error
	}
	if result.RowsAffected == 0 {
		return "", apierror.BadRequest("invalid_sms_code", "code is wrong, expired or already used")
	}
	return number, s.limiter.Reset(ctx, codeAttemptLimit, number)
}

// signInWithPhone verifies the code and signs in the number's account, creating it if needed.
func (s *Service) signInWithPhone(ctx context.Context, request api.PhoneSignIn) (Session, error) {
	if err := requireConsent(request.Consent); err != nil {
		return Session{}, err
	}
	number, err := s.VerifySMSCode(ctx, request.Phone, request.Code)
	if err != nil {
		return Session{}, err
	}
	db := s.db.WithContext(ctx)
	policyVersion, err := policy.GetLatestVersionNumber(db)
	if err != nil {
		return Session{}, err
	}
	var user User
	if err := db.Where(User{Phone: &number}).Attrs(NewUser(policyVersion)).FirstOrCreate(&user).Error; err != nil {
		return Session{}, err
	}
	return s.CreateSession(ctx, user, request.Device)
}

// AuthenticatePhone verifies the code and returns the number's existing account.
func (s *Service) AuthenticatePhone(ctx context.Context, phoneInput, code string) (User, error) {
	number, err := s.VerifySMSCode(ctx, phoneInput, code)
	if err != nil {
		return User{}, err
	}
	var user User
	result := s.db.WithContext(ctx).Find(&user, "phone = ?", number)
	if result.Error == nil && result.RowsAffected == 0 {
		return User{}, apierror.NotFound("account")
	}
	return user, result.Error
}

// parseRecipient admits only mobile numbers of the allowed regions, which keeps premium-rate fraud out.
func (s *Service) parseRecipient(phoneInput string) (string, error) {
	number, err := normalizePhone(phoneInput)
	if err != nil {
		return "", err
	}
	parsed, err := phonenumbers.Parse(number, phonenumbers.UNKNOWN_REGION)
	if err != nil {
		return "", err
	}
	if region := phonenumbers.GetRegionCodeForNumber(parsed); !slices.Contains(s.settings.SMSRegions, region) {
		return "", apierror.BadRequest("sms_region_unsupported", fmt.Sprintf("region %s is not in SMS_REGIONS", region))
	}
	if numberType := phonenumbers.GetNumberType(parsed); numberType != phonenumbers.MOBILE &&
		numberType != phonenumbers.FIXED_LINE_OR_MOBILE {
		return "", apierror.BadRequest("invalid_mobile_number", "phone must be a mobile number")
	}
	return number, nil
}

// hashCode is keyed, because a plain hash of six digits is reversed by trying them all.
func (s *Service) hashCode(number, code string) []byte {
	return s.computeHMAC("sms:" + number + ":" + code)
}

func normalizePhone(phoneInput string) (string, error) {
	number, err := phone.Normalize(phoneInput)
	if err != nil {
		return "", apierror.BadRequest("invalid_mobile_number", err.Error())
	}
	return number, nil
}

func generateDigits(digitCount int) string {
	const alphabet = "0123456789"
	digits := make([]byte, digitCount)
	for index := range digits {
		// rand.Reader never returns an error.
		alphabetIndex, _ := rand.Int(rand.Reader, big.NewInt(int64(len(alphabet))))
		digits[index] = alphabet[alphabetIndex.Int64()]
	}
	return string(digits)
}
