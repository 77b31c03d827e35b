package account

import (
	_ "embed"
	"fmt"
	"html/template"
	"strings"

	"jianlin/server/internal/integrations/mail"
)

var (
	//go:embed mail.tmpl
	mailHTML     string
	mailTemplate = template.Must(template.New("mail").Parse(mailHTML))
)

type mailContent struct {
	Subject     string
	Body        string
	ActionLabel string
}

var mailContentByKind = map[MailKind]mailContent{
	mailSignUp: {
		Subject:     "验证邮箱，完成柬邻注册",
		Body:        "欢迎来到柬邻。请打开下面的链接，输入你刚才在应用里设置的密码，即可完成注册。",
		ActionLabel: "验证邮箱",
	},
	mailEmailBinding: {
		Subject:     "验证邮箱，绑定柬邻账号",
		Body:        "请打开下面的链接，输入你的柬邻登录密码，即可把这个邮箱绑定到账号。",
		ActionLabel: "验证邮箱",
	},
	mailAlreadyRegistered: {
		Subject:     "这个邮箱已经有柬邻账号",
		Body:        "有人想用这个邮箱注册或绑定柬邻账号，但它已经属于一个账号。你可以直接用它登录；忘记密码的话，可以在这里重置。",
		ActionLabel: "重置密码",
	},
	mailPasswordReset: {
		Subject:     "重置你的柬邻密码",
		Body:        "我们收到了重置密码的请求。设置新密码后，所有设备都会退出登录。",
		ActionLabel: "设置新密码",
	},
}

// buildMessage returns the pending mail of token.
func (s *Service) buildMessage(token EmailToken) (mail.Message, error) {
	content, isKnown := mailContentByKind[token.MailKind]
	if !isKnown {
		return mail.Message{}, fmt.Errorf("mail_kind %q has no content", token.MailKind)
	}
	rule := linkRuleByPurpose[token.Purpose]
	// The secret is in the query because request logs record paths.
	linkURL := s.publicURL + rule.pagePath + "?token=" + s.deriveLinkSecret(*token.SecretSeed)
	footnote := fmt.Sprintf("链接在申请后 %.0f 小时内有效。如果不是你本人操作，请忽略这封邮件。", rule.lifetime.Hours())
	var html strings.Builder
	if err := mailTemplate.Execute(&html, map[string]any{"Content": content, "URL": linkURL, "Footnote": footnote}); err != nil {
		return mail.Message{}, fmt.Errorf("render mail: %w", err)
	}
	text := strings.Join([]string{content.Body, linkURL, footnote}, "\n\n")
	return mail.Message{To: token.Email, Subject: content.Subject, Text: text, HTML: html.String()}, nil
}
